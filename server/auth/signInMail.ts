import { CODE_LIFETIME_MINUTES } from '../../src/domain/account/credentials';
import type { Language } from '../../src/domain/language';
import { toArabicDigits } from '../../src/domain/text/digits';
import type { Mail } from '../services';

const MESSAGES = {
  tr: {
    subject: 'Vird giriş kodunuz',
    introduction: 'Vird’e giriş yapmak için bu kodu uygulamaya yazın:',
    validity: `Kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir ve bir kez kullanılabilir. Kimseyle paylaşmayın.`,
    unrequested: 'Bu kodu siz istemediyseniz bir şey yapmanız gerekmez.',
  },
  ar: {
    subject: 'رمز الدخول إلى وِرد',
    introduction: 'اكتب هذا الرمز في التطبيق لتسجيل الدخول إلى وِرد:',
    validity: `الرمز صالح لمدة ${toArabicDigits(String(CODE_LIFETIME_MINUTES))} دقائق ولمرة واحدة. لا تشاركه مع أحد.`,
    unrequested: 'إن لم تطلب هذا الرمز فتجاهل هذه الرسالة.',
  },
};

/** `code` stays in ASCII digits for autofill, and out of the subject, which mail relays log. */
export function createSignInMail(email: string, code: string, language: Language): Mail {
  const { subject, introduction, validity, unrequested } = MESSAGES[language];
  return { to: email, subject, text: [introduction, code, validity, unrequested].join('\n\n') };
}
