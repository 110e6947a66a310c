import './preview.css';

import { use } from 'react';

import { AppRoot } from '@/screens/root/AppRoot';

import { createPreviewServices } from './createPreviewServices';
import { acquireDatabaseLock, SecondTabNotice } from './singleTab';

const parameters = new URLSearchParams(window.location.search);

async function preparePreview() {
  if (!(await acquireDatabaseLock())) return undefined;
  return createPreviewServices(parameters);
}

const previewServices = preparePreview();

export default function PreviewRoot() {
  const services = use(previewServices);
  return services ? <AppRoot services={services} /> : <SecondTabNotice />;
}
