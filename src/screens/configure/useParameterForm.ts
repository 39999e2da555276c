import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { ConfigCommand, DeviceState } from '@/database/schema/tracker';
import { getCommandAction, isCommandPending } from '@/domain/commands';
import {
  PARAMETER_LIMITS,
  PARAMETER_NAMES,
  type ParameterChange,
  type ParameterName,
  parseParameter,
} from '@/domain/parameters';
import { i18n } from '@/i18n';

type ParameterValues = DeviceState['parameters'];
type ParameterTexts = Record<ParameterName, string>;

export interface ParameterForm {
  control: Control<ParameterTexts>;
  /** The tracker's values, replaced by those of pending commands. Empty if unknown. */
  currentTexts: ParameterTexts;
  changedParameters: ParameterName[];
  changeCount: number;
  fillFields: (values: ParameterValues) => void;
  /** Shows the field errors, or else passes the changes to `onValid`. */
  submitChanges: (onValid: (changes: ParameterChange[]) => void) => void;
  /** Lets the fields follow `currentTexts` again. */
  markAsSent: () => void;
}

/** An empty field leaves its parameter unchanged. */
function getChangedParameters(
  texts: Partial<ParameterTexts>,
  currentTexts: ParameterTexts,
): ParameterName[] {
  return PARAMETER_NAMES.filter((parameter) => {
    const text = texts[parameter]?.trim() ?? '';
    return text !== '' && text !== currentTexts[parameter];
  });
}

/** Only changes are validated, because a tracker can hold a value outside the limits. */
function buildSchema(currentTexts: ParameterTexts): z.ZodType<ParameterTexts, ParameterTexts> {
  return z.record(z.enum(PARAMETER_NAMES), z.string()).superRefine((texts, context) => {
    for (const parameter of getChangedParameters(texts, currentTexts)) {
      if (parseParameter(parameter, texts[parameter])) continue;
      const key = parameter === 'apn' ? 'invalidApn' : 'invalidNumber';
      const message = i18n.t(`configure.field.${key}`, PARAMETER_LIMITS[parameter]);
      context.addIssue({ code: 'custom', path: [parameter], message });
    }
  });
}

function getCurrentTexts(state: DeviceState | null, commands: ConfigCommand[]): ParameterTexts {
  const parameters = state?.parameters;
  const texts = {
    reportingIntervalSeconds: String(parameters?.reportingIntervalSeconds ?? ''),
    overspeedThresholdKmh: String(parameters?.overspeedThresholdKmh ?? ''),
    apn: parameters?.apn ?? '',
  };
  for (const { kind, payload } of commands.filter(isCommandPending).map(getCommandAction)) {
    if (kind === 'set_param') texts[payload.parameter] = String(payload.value);
  }
  return texts;
}

/** A value that arrives from the tracker does not replace one that the user has typed. */
export function useParameterForm(
  state: DeviceState | null,
  commands: ConfigCommand[],
): ParameterForm {
  const currentTexts = getCurrentTexts(state, commands);
  const { control, getValues, handleSubmit, reset, setValue } = useForm<ParameterTexts>({
    values: currentTexts,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(buildSchema(currentTexts)),
    mode: 'onTouched',
  });
  const changedParameters = getChangedParameters(useWatch({ control }), currentTexts);

  function parseChanges(texts: ParameterTexts): ParameterChange[] {
    return changedParameters.flatMap((name) => parseParameter(name, texts[name]) ?? []);
  }

  function fillFields(values: ParameterValues): void {
    for (const name of PARAMETER_NAMES.filter((parameter) => values[parameter] !== null)) {
      setValue(name, String(values[name]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return {
    control,
    currentTexts,
    changedParameters,
    changeCount: changedParameters.length,
    fillFields,
    submitChanges: (onValid) => void handleSubmit((texts) => onValid(parseChanges(texts)))(),
    markAsSent: () => reset(getValues(), { keepDirtyValues: false }),
  };
}
