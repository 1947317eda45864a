import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Sheet } from '../../../components/overlays/Sheet';
import { ActionRow } from '../../../components/rows/ActionRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';

const COLLAPSED_COUNT = 3;

export interface License {
  name: string;
  /** SPDX expression. */
  identifier: string;
  text: string;
}

export function LicenseSectionView({ licenses }: { licenses: License[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  const visibleLicenses = isExpanded
    ? licenses
    : licenses.slice(0, COLLAPSED_COUNT);
  return (
    <Section title="Licences" count={licenses.length}>
      <RowCard>
        {visibleLicenses.map(license => (
          <ActionRow
            key={license.name}
            title={license.name}
            description={license.identifier}
            onPress={() => setOpenLicense(license)}
          />
        ))}
        {!isExpanded && (
          <Button
            variant="link"
            label="Show all"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <Text variant="note" color="textLabel">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </Section>
  );
}
