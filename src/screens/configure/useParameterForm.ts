import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { ConfigCommand, DeviceState } from '@/database/schema/tracker';
import { getCommandAction, isCommandPending } from '@/domain/commands';
import {
  PARAMETER_NAMES,
  type ParameterChange,
  type ParameterName,
  parseParameter,
} from '@/domain/parameters';
import { i18n } from '@/i18n';

import { formatLimits } from './commandText';

type ParameterTexts = Record<ParameterName, string>;

export interface ParameterForm {
  control: Control<ParameterTexts>;
  /** The tracker's values, replaced by those of pending commands. Empty if unknown. */
  currentTexts: ParameterTexts;
  changedParameters: ParameterName[];
  changeCount: number;
  /** Shows the field errors, or else passes the changes to `onValid`. */
  submitChanges: (onValid: (changes: ParameterChange[]) => void) => void;
  /** Lets the fields follow `currentTexts` again. */
  markAsSent: () => void;
}

function buildFieldSchema(parameter: ParameterName): z.ZodString {
  const message = i18n.t(
    parameter === 'apn' ? 'configure.field.invalidApn' : 'configure.field.invalidNumber',
    formatLimits(parameter),
  );
  return z
    .string()
    .refine((text) => text.trim() === '' || parseParameter(parameter, text), message);
}

const parameterSchema = z.object({
  reportingIntervalSeconds: buildFieldSchema('reportingIntervalSeconds'),
  overspeedThresholdKmh: buildFieldSchema('overspeedThresholdKmh'),
  apn: buildFieldSchema('apn'),
});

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

/** An empty field leaves its parameter unchanged. A value that arrives keeps what was typed. */
export function useParameterForm(
  state: DeviceState | null,
  commands: ConfigCommand[],
): ParameterForm {
  const currentTexts = getCurrentTexts(state, commands);
  const { control, getValues, handleSubmit, reset } = useForm<ParameterTexts>({
    values: currentTexts,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(parameterSchema),
    mode: 'onTouched',
  });
  const typedTexts = useWatch({ control });
  const changedParameters = PARAMETER_NAMES.filter((parameter) => {
    const text = typedTexts[parameter]?.trim() ?? '';
    return text !== '' && text !== currentTexts[parameter];
  });

  function parseChanges(texts: ParameterTexts): ParameterChange[] {
    return changedParameters.flatMap((name) => parseParameter(name, texts[name]) ?? []);
  }

  return {
    control,
    currentTexts,
    changedParameters,
    changeCount: changedParameters.length,
    submitChanges: (onValid) => void handleSubmit((texts) => onValid(parseChanges(texts)))(),
    markAsSent: () => reset(getValues(), { keepDirtyValues: false }),
  };
}
