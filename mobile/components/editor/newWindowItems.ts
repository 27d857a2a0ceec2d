import { shortcutText } from '@/components/keyboard/shortcutKeys';
import type { MenuItem } from '@/components/ui/menu/menuItems';
import { newWindow } from '@/platform/newWindow';

/** Empty where the app has one window. */
export const NEW_WINDOW_ITEMS: MenuItem[] = newWindow
    ? [
          {
              label: 'New window',
              icon: 'newWindow',
              shortcut: shortcutText('newWindow'),
              startsGroup: true,
              onSelect: newWindow,
          },
      ]
    : [];
