import type { Language } from '@venula/domain';
import type { MailCodePurpose } from '../database/tables.ts';
import { MAIL_CODE_LIFETIME_MINUTES, type MailCode } from '../mailCodes/mailCodes.ts';
import type { Mail } from './mailer.ts';

interface PurposeTexts {
  subject: string;
  instruction: string;
  unexpectedMailAdvice: string;
}

type MailTexts = Record<MailCodePurpose, PurposeTexts> & { validity: string };

const TEXTS: Record<Language, MailTexts> = {
  de: {
    validity: `Der Code ist ${MAIL_CODE_LIFETIME_MINUTES} Minuten gültig und kann einmal verwendet werden. Geben Sie ihn nicht weiter.`,
    email_verification: {
      subject: 'Bestätigen Sie Ihre E-Mail-Adresse für Venula',
      instruction: 'Geben Sie diesen Code in Venula ein, um Ihre E-Mail-Adresse zu bestätigen:',
      unexpectedMailAdvice:
        'Wenn Sie kein Venula-Konto erstellt haben, können Sie diese E-Mail ignorieren.',
    },
    password_reset: {
      subject: 'Setzen Sie Ihr Venula-Passwort zurück',
      instruction: 'Geben Sie diesen Code in Venula ein, um ein neues Passwort festzulegen:',
      unexpectedMailAdvice:
        'Wenn Sie das nicht angefordert haben, können Sie diese E-Mail ignorieren. Ihr Passwort bleibt unverändert.',
    },
  },
  en: {
    validity: `The code is valid for ${MAIL_CODE_LIFETIME_MINUTES} minutes and works once. Do not share it with anyone.`,
    email_verification: {
      subject: 'Confirm your e-mail address for Venula',
      instruction: 'Enter this code in Venula to confirm your e-mail address:',
      unexpectedMailAdvice: 'If you did not create a Venula account, you can ignore this e-mail.',
    },
    password_reset: {
      subject: 'Reset your Venula password',
      instruction: 'Enter this code in Venula to choose a new password:',
      unexpectedMailAdvice:
        'If you did not ask for this, you can ignore this e-mail. Your password stays the same.',
    },
  },
  es: {
    validity: `El código es válido durante ${MAIL_CODE_LIFETIME_MINUTES} minutos y solo puede usarse una vez. No lo comparta con nadie.`,
    email_verification: {
      subject: 'Confirme su correo electrónico para Venula',
      instruction: 'Introduzca este código en Venula para confirmar su correo electrónico:',
      unexpectedMailAdvice: 'Si no ha creado una cuenta de Venula, puede ignorar este mensaje.',
    },
    password_reset: {
      subject: 'Restablezca su contraseña de Venula',
      instruction: 'Introduzca este código en Venula para elegir una contraseña nueva:',
      unexpectedMailAdvice:
        'Si no lo ha solicitado, puede ignorar este mensaje. Su contraseña no cambiará.',
    },
  },
};

export function composeCodeMail({ purpose, email, code }: MailCode, language: Language): Mail {
  const { subject, instruction, unexpectedMailAdvice } = TEXTS[language][purpose];
  const paragraphs = [instruction, code, TEXTS[language].validity, unexpectedMailAdvice];
  return { to: email, subject, text: `${paragraphs.join('\n\n')}\n` };
}
