import type { TextFieldProps } from '@/components/TextField';
import { i18n } from '@/i18n';

export const SIM_FIELD_NAMES = ['simPhoneNumber', 'iccid'] as const;

export function getSimFieldProps(name: (typeof SIM_FIELD_NAMES)[number]): TextFieldProps {
  return {
    label: i18n.t(`devices.sim.${name}`),
    placeholder: i18n.t(`devices.sim.${name}Placeholder`),
    inputMode: name === 'iccid' ? 'numeric' : 'tel',
    // The system would offer the user's own number.
    autoComplete: 'off',
    isMonospace: true,
  };
}
