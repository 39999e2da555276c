import type { Requirement } from '@/database/schema/library';
import type { RequirementError, StepValue } from '@/domain/requirements';
import type { OrderDetail } from '@/services/orders/orderDetail';

export interface RequirementInputProps {
  detail: OrderDetail;
  stepId: string;
  requirement: Requirement;
  value: StepValue;
  errorCode: RequirementError | undefined;
  /** True after a tap on the disabled Next. */
  isHighlighted: boolean;
  onChange: (value: StepValue) => void;
}

export interface TypedInputProps extends RequirementInputProps {
  label: string;
  error: string | undefined;
}
