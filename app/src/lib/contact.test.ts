import { dialLink } from './contact';

test.each([
  ['020 7946 0000 ext 12', 'tel:02079460000,12'],
  ['+44 (0)20 7946 0000, Extension: 12', 'tel:+442079460000,12'],
  ['(212) 555-0100 x7', 'tel:2125550100,7'],
  ['+12125550100;ext=7', 'tel:+12125550100,7'],
  ['(0)20 7946 0000', 'tel:02079460000'],
])('%s is dialled as %s', (phone, link) => expect(dialLink(phone)).toBe(link));
