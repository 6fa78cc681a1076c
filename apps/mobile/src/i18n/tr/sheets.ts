export const sheets = { notSaved: 'Dosya kaydedilemedi. Yeniden deneyin.' };
