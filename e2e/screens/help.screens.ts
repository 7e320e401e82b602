import { defineScreenshot, scrollContent } from './defineScreenshot';

defineScreenshot('settings', { url: '/settings' });
defineScreenshot('settings-about', {
  url: '/settings',
  prepare: (page) => scrollContent(page, 9000),
});
defineScreenshot('facts', { url: '/facts' });
defineScreenshot('facts-shape', { url: '/facts/shape' });
defineScreenshot('facts-blood', { url: '/facts/blood' });
defineScreenshot('guide', { url: '/guide' });
defineScreenshot('privacy', { url: '/privacy' });
defineScreenshot('terms', { url: '/terms' });
