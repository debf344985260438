import { billing } from '../../src/platform/web/billing';
import { mountApp } from '../mountApp';

mountApp(billing);
