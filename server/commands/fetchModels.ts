import { fetchModels } from '../features/reading/fetchModels';
import { isReadingOn, modelsFolder } from '../features/reading/models';
import type { Settings } from '../settings';

export async function runFetchModels(settings: Settings): Promise<void> {
  const folder = modelsFolder(settings);
  await fetchModels(settings.MODEL_HUB_URL, folder, console.log);
  const next = isReadingOn(settings)
    ? 'The next start reads with them.'
    : 'READER_MODELS is off, so they are not used.';
  console.log(`The Korean models are in ${folder}. ${next}`);
}
