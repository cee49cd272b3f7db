import { useState, type ReactElement } from 'react';

import { CreditList } from './CreditList';
import type { LicensedPackage } from './licenceCatalog';
import catalog from './licences.generated.json';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function LicencesScreen(): ReactElement {
  const [openPackage, setOpenPackage] = useState<LicensedPackage>();
  return (
    <Screen header={<ScreenHeader title="Licences" breadcrumb="About" />}>
      <CreditList<LicensedPackage>
        introduction={`This app includes ${catalog.packages.length} open-source packages and fonts. Tap one to read its licence.`}
        items={catalog.packages}
        getKey={({ name }) => name}
        renderRow={(licensedPackage) => (
          <ListRow
            title={licensedPackage.name}
            description={licensedPackage.licence}
            onPress={() => setOpenPackage(licensedPackage)}
          />
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(undefined)}>
          {openPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} variant="caption">
              {catalog.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
