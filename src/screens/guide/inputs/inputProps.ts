import type { Requirement } from '@/database/schema/library';
import type { RequirementError, StepValue } from '@/domain/requirements';
import type { OrderDetail } from '@/services/orders/orderDetail';

/** Omits the rest of `OrderDetail`, which changes with each save. */
export interface RequirementInputProps extends Pick<
  OrderDetail,
  'devices' | 'photos' | 'isReadOnly'
> {
  workOrderId: string;
  stepId: string;
  requirement: Requirement;
  value: StepValue;
  errorCode: RequirementError | undefined;
  isErrorShown: boolean;
  /** True after a tap on the disabled Next. */
  isHighlighted: boolean;
  onValueChange: (requirementId: string, value: StepValue) => void;
}

export interface TypedInputProps extends RequirementInputProps {
  label: string;
  error: string | undefined;
  onChange: (value: StepValue) => void;
}
