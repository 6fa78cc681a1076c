export const tracking = {
  startTrip: 'Sefere başla',
  notice: {
    title: 'Sefer sürüyor',
    body: 'Konumunuz teslimata kadar yük sahibiyle paylaşılıyor.',
  },
  reason: {
    title: 'Ekran kapalıyken de konum gerekli',
    text: 'Yük sahibi, siz araç kullanırken yükünü haritada izler. Bunun için sonraki adımda “Her zaman” seçeneğini seçin. Konumunuz yalnızca sefer sırasında paylaşılır; teslimatla birlikte paylaşım durur.',
    go: 'Devam et',
  },
  obstacle: {
    denied: 'Konum izni verilmedi',
    approximate: 'Yalnızca yaklaşık konuma izin verildi',
    foregroundOnly: 'Arka planda konum izni verilmedi',
    switchedOff: 'Telefonun konumu kapalı',
  },
  needed: 'Konum paylaşılmadan sefer yapılamaz.',
  steps: {
    android:
      'Ayarlar’da İzinler > Konum bölümünden “Her zaman izin ver”i seçin ve “Tam konumu kullan”ı açın.',
    ios: 'Ayarlar’da Konum bölümünden “Her Zaman”ı seçin ve “Tam Konum”u açın.',
    switch: 'Telefonun ayarlarından konum servislerini açın, sonra tekrar deneyin.',
    browser:
      'Adres çubuğunun yanındaki site ayarlarından Konum’a izin verin, sonra tekrar deneyin.',
  },
  openSettings: 'Ayarları aç',
  on: 'Konum paylaşılıyor',
  off: 'Konum paylaşılmıyor',
  keepAppRunning: 'Ekranı kapatabilirsiniz, ancak uygulamayı tamamen kapatmayın.',
  keepTabOpen: 'Tarayıcı yalnızca bu sekme açıkken paylaşır.',
  interrupted: 'Yük sahibi aracı haritada göremiyor.',
  elsewhere: 'Bu cihaz bu sefer için konum göndermiyor. Araçtaysanız paylaşımı buradan açın.',
  shareHere: 'Bu cihazdan paylaş',
  noneWaiting: 'Bekleyen konum yok.',
  waiting_one: '{{figure}} konum gönderilmeyi bekliyor.',
  waiting_other: '{{figure}} konum gönderilmeyi bekliyor.',
};
