import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { simulatorUrl } from '../environment';
import { listScenarios, listTrackers, setScenario } from '../simulatorClient';

// The simulator learns of a newly linked tracker only after the phone has synced.
const REFETCH_INTERVAL_MS = 2_000;

export function ScenarioSection(): ReactElement {
  const [selectedImei, setSelectedImei] = useState('');
  const scenarios = useQuery({
    queryKey: ['scenarios'],
    queryFn: () => listScenarios(simulatorUrl),
  });
  const trackers = useQuery({
    queryKey: ['trackers'],
    queryFn: () => listTrackers(simulatorUrl),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const mutation = useMutation({
    mutationFn: (scenario: string) => setScenario(simulatorUrl, selectedImei, scenario),
    onSuccess: () => trackers.refetch(),
  });
  const selectedTracker = trackers.data?.find((tracker) => tracker.imei === selectedImei);
  const error = scenarios.error ?? trackers.error ?? mutation.error;

  return (
    <>
      <SectionHeader title="Tracker scenarios" />
      <Text variant="caption" color="muted">
        Choose a vehicle. It is listed once a tracker is linked to it and synced.
      </Text>
      {error && <Text color="danger">The tracker simulator failed: {error.message}</Text>}
      <Row wrap gap="xs">
        {trackers.data?.map(({ imei, plate }) =>
          plate === null ? null : (
            <Chip
              key={imei}
              label={plate}
              isSelected={imei === selectedImei}
              onPress={() => setSelectedImei(imei)}
            />
          ),
        )}
      </Row>
      {selectedTracker && (
        <Card variant="inset">
          <Text variant="label" color="muted">
            {selectedTracker.imei} · {selectedTracker.connected ? 'connected' : 'not connected'}
          </Text>
          <Row wrap gap="xs">
            {scenarios.data?.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                isSelected={id === selectedTracker.scenario}
                onPress={() => mutation.mutate(id)}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
