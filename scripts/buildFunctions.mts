import { bundleFunctions } from './bundleFunctions';
import { assertProductionSources } from './productionSources';

const { buildContext, sourcePaths } = await bundleFunctions(
  'functions/src/index.ts',
  'build/functions',
);
await buildContext.dispose();
assertProductionSources('functions', sourcePaths);
console.log(`functions: ${sourcePaths.length} modules in build/functions`);
