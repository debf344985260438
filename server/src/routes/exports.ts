import type { Router } from 'express';
import type { AppContext } from '../context';

export function addExportRoutes(_router: Router, _context: AppContext): void {}
