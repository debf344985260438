import type { Router } from 'express';
import type { AppContext } from '../context';

export function addLogoRoutes(_router: Router, _context: AppContext): void {}
