import { applyTextScale } from './applyTextScale';
import './preview.css';

import { use } from 'react';

import { AppRoot } from '@/screens/root/AppRoot';

import { createPreviewServices } from './createPreviewServices';
import { storeGeneratedLists } from './generatedData/storeGeneratedLists';
import { injectFault } from './injectFault';
import { loadLongRoute } from './sampleData/loadLongRoute';
import { loadSampleData } from './sampleData/loadSampleData';
import { acquireDatabaseLock, SecondTabNotice } from './singleTab';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const parameters = new URLSearchParams(window.location.search);

async function preparePreview() {
  if (!(await acquireDatabaseLock())) return undefined;
  const services = await createPreviewServices(parameters);
  if (parameters.has('sampleData')) await loadSampleData(services, parameters.get('sampleData'));
  if (parameters.has('longRoute')) await loadLongRoute(services);
  const generatedItemCount = Number(parameters.get('generatedItems'));
  if (generatedItemCount > 0) await storeGeneratedLists(services, generatedItemCount);
  injectFault(services, parameters.get('fault'));
  return services;
}

suppressClickAfterDrag();
if (parameters.has('textScale')) applyTextScale(Number(parameters.get('textScale')));
const previewServices = preparePreview();

export default function PreviewRoot() {
  const services = use(previewServices);
  return services ? <AppRoot services={services} /> : <SecondTabNotice />;
}
