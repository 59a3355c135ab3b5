import type {SceneContext} from '../support/createSceneContext';
import {defineScene} from '../support/scenes';

async function submitEmail({page, pressButton, t}: SceneContext) {
  await page.getByRole('textbox').fill('new.student@example.org');
  await pressButton(t('signIn.sendCode'));
}

defineScene('signIn-email', {});

defineScene('signIn-password', {
  open: ({pressButton, t}) => pressButton(t('signIn.usePassword')),
});

defineScene('signIn-code', {
  prepare: ({page}) =>
    page.route('/api/auth/code', route =>
      route.fulfill({json: {expiresInSeconds: 600}}),
    ),
  open: submitEmail,
});

defineScene('signIn-loading', {
  prepare: ({stallRequests}) => stallRequests('/auth/code'),
  open: submitEmail,
});

defineScene('signIn-error', {
  prepare: ({failRequests}) => failRequests('/auth/code', 403, 'not_enrolled'),
  open: submitEmail,
});

defineScene('signIn-offline', {
  open: async context => {
    await context.goOffline();
    await submitEmail(context);
  },
});
