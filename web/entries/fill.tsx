import '../startFillStore';
import type { FillPageProps } from '@inkfield/core';
import { hydrateRoot } from 'react-dom/client';
import { getRootElement, readPageProps } from '../pageElements';
import FillPage from '../pages/FillPage';

function hydratePage(): void {
  hydrateRoot(
    getRootElement(),
    <FillPage {...readPageProps<FillPageProps>()} />,
  );
}

// This script is async, so a cached copy can run before the document is parsed.
if (document.readyState === 'loading') {
  addEventListener('DOMContentLoaded', hydratePage);
} else {
  hydratePage();
}
