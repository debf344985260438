import type { Router } from 'express';
import type { AppContext } from '../context';

export function addBillingRoutes(_router: Router, _context: AppContext): void {}
