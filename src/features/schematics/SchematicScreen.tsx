import type { ReactElement } from 'react';

import { SchematicView } from './SchematicView';
import { SCHEMATICS } from '../../domain/content/tool';
import { ELECTRICAL_MODEL } from '../../domain/systems/electrical/electricalModel';
import { FUEL_MODEL } from '../../domain/systems/fuel/fuelModel';
import { HYDRAULIC_MODEL } from '../../domain/systems/hydraulic/hydraulicModel';
import { ELECTRICAL_SCHEMATIC } from '../../instruments/displays/ecam/schematics/electricalSchematic';
import { FUEL_SCHEMATIC } from '../../instruments/displays/ecam/schematics/fuelSchematic';
import { HYDRAULIC_SCHEMATIC } from '../../instruments/displays/ecam/schematics/hydraulicSchematic';
import type { ScreenProps } from '../../navigation/routes';

export function SchematicScreen({ route: { params } }: ScreenProps<'Schematic'>): ReactElement {
  const tool = SCHEMATICS.find(({ id }) => id === params.schematicId);
  if (!tool) throw new Error(`Unknown schematicId "${params.schematicId}"`);
  switch (tool.id) {
    case 'hydraulic':
      return <SchematicView tool={tool} model={HYDRAULIC_MODEL} drawing={HYDRAULIC_SCHEMATIC} />;
    case 'electrical':
      return <SchematicView tool={tool} model={ELECTRICAL_MODEL} drawing={ELECTRICAL_SCHEMATIC} />;
    case 'fuel':
      return <SchematicView tool={tool} model={FUEL_MODEL} drawing={FUEL_SCHEMATIC} />;
  }
}
