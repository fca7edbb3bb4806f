import {RuleError} from '../utilities/Errors';
import {createImports} from './Imports';

function refuse() {
  throw new RuleError('import.refused.fixed');
}

export const importFeature = {
  rules: [{for: 'import_batch', guardEdit: refuse, guardRemove: refuse}],
  services: {imports: createImports},
};
