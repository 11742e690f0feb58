import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from './dependencies';

export = createFunctions(createDevDependencies);
