import { Chip } from '@/components/Chip';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useDevControls } from '../devControls';
import testData from '../test-data.json';

const IMEIS = [...testData.spareImeis, testData.selfInstallImei];

export function ImeiSection(): ReactElement {
  const labelImei = useDevControls((controls) => controls.labelImei);
  return (
    <>
      <SectionHeader title="Spare IMEIs" />
      <ListCard>
        {IMEIS.map((imei) => (
          <ListRow
            key={imei}
            title={imei}
            subtitle={imei === testData.selfInstallImei ? 'For the self-installer' : 'In stock'}
            trailing={
              Platform.OS === 'web' && (
                <Chip
                  label="On scanner"
                  icon="barcode"
                  isSelected={imei === labelImei}
                  onPress={() => useDevControls.setState({ labelImei: imei })}
                />
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
