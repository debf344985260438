import type { Router } from 'express';
import type { AppContext } from '../context';

export function addAppLinkRoutes(_router: Router, _context: AppContext): void {}
