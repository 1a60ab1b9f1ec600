export const subscription = {
  name: 'Vird Plus',
  purchase: 'Abone ol',
  restore: 'Satın alımları geri yükle',
  success: { purchase: 'Vird Plus açıldı. Teşekkür ederiz.', restore: 'Aboneliğiniz geri yüklendi.' },
  errors: {
    refused: 'Mağaza işlemi onaylamadı. Mağaza hesabınızı ve ödeme yönteminizi kontrol edip yeniden deneyin.',
    unreachable: 'Mağazaya ulaşılamadı. Bağlantınızı kontrol edip yeniden deneyin.',
    unavailable: 'Vird’in bu sürümü mağazaya bağlı değil; satın alma yapılamıyor.',
    notFound: 'Bu mağaza hesabında etkin bir abonelik bulunamadı.',
  },
};
