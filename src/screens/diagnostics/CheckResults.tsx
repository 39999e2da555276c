import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiagnosticCheck } from '@/api/types';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { useServiceContext } from '@/hooks/useServiceContext';

import { CheckRow } from './CheckRow';
import { getRemediationText } from './checkText';
import { InsetNote } from '../devices/InsetNote';
import type { DeviceSelection } from '../devices/LinkedDeviceLoader';
import { SetupMessageButton } from '../devices/SetupMessageButton';

interface ChecksProps {
  checks: DiagnosticCheck[];
}

function CheckSection({ title, checks }: ChecksProps & { title: string }): ReactElement | null {
  if (checks.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {checks.map((check) => (
          <CheckRow key={check.name} check={check} isInList />
        ))}
      </ListCard>
    </>
  );
}

export function CheckResults({
  checks,
  selection,
}: ChecksProps & { selection: DeviceSelection }): ReactElement {
  const { t } = useTranslation();
  const { role } = useServiceContext().user;
  // Without a current report every other check fails for that one cause, which is explained once.
  const dependentChecks = checks.filter((check) => check.remediationKey === 'report_required');
  const failedChecks = checks.filter((check) => !check.pass && !dependentChecks.includes(check));
  return (
    <>
      {failedChecks.map((check) => (
        <Card key={check.name} borderTone="danger">
          <CheckRow check={check} />
          <InsetNote title={t('diagnostics.tryThis')} text={getRemediationText(check, role)} />
          {/* A tracker that has connected before can report to a fleet platform by now. */}
          {check.name === 'last_report' && <SetupMessageButton {...selection} />}
        </Card>
      ))}
      <CheckSection title={t('diagnostics.section.dependent')} checks={dependentChecks} />
      <CheckSection
        title={t('diagnostics.section.passed')}
        checks={checks.filter((check) => check.pass)}
      />
    </>
  );
}
