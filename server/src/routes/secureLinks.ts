import type { Router } from 'express';
import type { AppContext } from '../context';

export function addSecureLinkRoutes(
  _router: Router,
  _context: AppContext,
): void {}
