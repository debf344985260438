import { mountApp } from '../web/mountApp';
import { createFakeBilling } from './fakeBilling';

mountApp(createFakeBilling());
