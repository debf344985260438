import type { FillPageProps } from '@inkfield/core';
import { hydrateRoot } from 'react-dom/client';
import { fillServices } from '../../src/platform/web/fillServices';
import { startQueue } from '../../src/queue/startQueue';
import { getRootElement, readPageProps } from '../pageElements';
import FillPage, { fillStore } from '../pages/FillPage';
import { sendWithFetch } from '../sendWithFetch';

startQueue(fillStore, fillServices, sendWithFetch);
hydrateRoot(getRootElement(), <FillPage {...readPageProps<FillPageProps>()} />);
