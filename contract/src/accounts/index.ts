import { z } from 'zod';
import { defineRoute, refusalCode, roles } from '../core';

export const dataFileName = 'mendshift-data.json';

export const accountRoutes = {
  exportData: defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: "The caller's records, as a JSON file",
    access: roles,
  }),
  checkDeletion: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    summary: 'What, if anything, stands in the way of deleting the account',
    access: roles,
    reply: z.object({ blockedBy: refusalCode.nullable() }),
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, and end all of its sessions',
    access: roles,
  }),
};
