import { Router } from 'express';
import { deleteExpiredMemberTokens } from '../members/memberTokenStore.js';
import { createGrantRouter } from './grantRoutes.js';
import { createPageRouter } from './pageRoutes.js';

export const signInResource = {
  createRouter: context => Router().use(createPageRouter(context), createGrantRouter(context)),
  deleteExpiredData: deleteExpiredMemberTokens,
};
