import { createHash } from 'node:crypto';
import { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import {
  INVITE_PAGE_HTML,
  INVITE_PAGE_SCRIPT,
  INVITE_PAGE_STYLE,
} from '../pages/invite-page';

function createHashSource(inlineContent: string): string {
  return `'sha256-${createHash('sha256').update(inlineContent).digest('base64')}'`;
}

export function createInviteRouter(): Router {
  const router = Router();
  const allowInlineContent = contentSecurityPolicy({
    directives: {
      scriptSrc: [createHashSource(INVITE_PAGE_SCRIPT)],
      styleSrc: [createHashSource(INVITE_PAGE_STYLE)],
    },
  });

  router.get('/', allowInlineContent, (_request, response) => {
    response.type('html').send(INVITE_PAGE_HTML);
  });

  return router;
}
