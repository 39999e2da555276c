import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { TextFieldProps } from '@/components/TextField';
import { PARAMETER_LIMITS, type ParameterName } from '@/domain/parameters';

import type { ParameterForm } from './useParameterForm';

const NUMERIC_PARAMETERS = ['reportingIntervalSeconds', 'overspeedThresholdKmh'] as const;
const MIN_FIELD_WIDTH = 120;

interface ParameterCardProps {
  form: ParameterForm;
  isReading: boolean;
}

function ParameterField({
  form,
  isReading,
  parameter,
  hint,
  unit,
  ...fieldProps
}: ParameterCardProps & TextFieldProps & { parameter: ParameterName }): ReactElement {
  const { t } = useTranslation();
  const isChanged = form.changedParameters.includes(parameter);
  const value = form.currentTexts[parameter];
  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name={parameter}
        variant="inset"
        label={t(`configure.parameter.${parameter}.label`)}
        placeholder={isReading ? t('configure.field.reading') : t('configure.field.notRead')}
        hint={isChanged ? undefined : hint}
        // A narrow field has no room for both the placeholder and the unit.
        unit={value === '' && !isChanged ? undefined : unit}
        selectTextOnFocus
        {...fieldProps}
      />
      {isChanged && (
        <Row gap="xs">
          <Icon name="pen" size={11} color="accent" />
          <Text variant="label" color="accent" style={styles.oldValue}>
            {value === ''
              ? t('configure.field.newValue')
              : t('configure.field.oldValue', { value })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function ParameterCard(props: ParameterCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row align="flex-start" wrap>
        {NUMERIC_PARAMETERS.map((parameter) => (
          <View key={parameter} style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>
            <ParameterField
              {...props}
              parameter={parameter}
              unit={t(`configure.parameter.${parameter}.unit`)}
              hint={t('configure.field.limits', PARAMETER_LIMITS[parameter])}
              inputMode="numeric"
            />
          </View>
        ))}
      </Row>
      <ParameterField
        {...props}
        parameter="apn"
        hint={t('configure.parameter.apn.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ oldValue: { flexShrink: 1 } });
