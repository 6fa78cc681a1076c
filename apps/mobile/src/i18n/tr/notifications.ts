export const notifications = {
  title: 'Bildirimler',
  open_one: 'Bildirimler, {{count}} okunmamış',
  open_other: 'Bildirimler, {{count}} okunmamış',
  unread_one: '{{count}} okunmamış',
  unread_other: '{{count}} okunmamış',
  new: 'Yeni',
  readAll: 'Tümünü okundu say',
  empty: 'Henüz bildiriminiz yok',
  emptyCaption: 'Teklifler, davetler ve taşımalarınızdaki gelişmeler burada görünür.',
  many_one: '{{count}} yeni bildirim',
  many_other: '{{count}} yeni bildirim',
  manyText: 'Hepsini görmek için dokunun.',
};
