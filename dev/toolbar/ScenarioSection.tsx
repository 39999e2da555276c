import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { simulatorUrl } from '../environment';
import {
  listScenarios,
  listTrackers,
  setScenario,
  type SimulatedTracker,
} from '../simulatorClient';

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
    mutationFn: ({ imei, scenario }: SimulatedTracker) => setScenario(simulatorUrl, imei, scenario),
    onSuccess: () => trackers.refetch(),
  });
  const tracker = trackers.data?.find(({ imei }) => imei === selectedImei) ?? trackers.data?.[0];
  const error = scenarios.error ?? trackers.error ?? mutation.error;

  return (
    <>
      <SectionHeader title="Tracker scenarios" />
      <Text variant="caption" color="muted">
        A tracker is listed once it is linked to an order and synced.
      </Text>
      {error && <Text color="danger">The tracker simulator failed: {error.message}</Text>}
      <Row wrap gap="xs">
        {trackers.data?.map(({ imei, plate }) => (
          <Chip
            key={imei}
            label={plate ?? imei}
            isSelected={imei === tracker?.imei}
            onPress={() => setSelectedImei(imei)}
          />
        ))}
      </Row>
      {tracker && (
        <Card variant="inset">
          <Text variant="label" color="muted">
            {tracker.imei} · {tracker.connected ? 'connected' : 'not connected'}
          </Text>
          <Row wrap gap="xs">
            {scenarios.data?.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                isSelected={id === tracker.scenario}
                onPress={() => mutation.mutate({ ...tracker, scenario: id })}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
