import { defineTranslations } from '../defineTranslations';

export const authTranslations = defineTranslations({
  en: {
    email: 'E-mail address',
    password: 'Password',
    passwordHint: 'At least {{count}} characters.',
    code: 'Code from the e-mail',
    resendCode: 'Send a new code',
    codeSent: 'A new code is on its way',
    changeAddress: 'Change the address',
    sendCode: 'Send code',
    signIn: 'Sign in',
    createAccount: 'Create account',
    welcome: {
      title: 'Understand your blood results',
      message: 'Scan a report, see what is in range and follow every value over the years.',
      browse: 'Browse lab values',
      exampleCaption: 'Carries oxygen',
    },
    login: {
      subtitle: 'Welcome back. Your results are waiting.',
      expiredSubtitle: 'Your session has ended. Your results and edits are still on this device.',
      forgotPassword: 'Forgot your password?',
    },
    register: {
      subtitle: 'Keep all your results in one place, on every device.',
      promise:
        'Your data is stored in Frankfurt, Germany. No advertising, and no sale of health data.',
      privacy: 'How your data is handled',
    },
    profile: {
      title: 'About you',
      reason:
        'Reference ranges depend on age and biological sex. Venula needs both to tell what is in range for you.',
      birthDate: 'Birth date',
      sex: 'Biological sex',
      changeLater: 'You can change these later in Settings.',
    },
    reset: {
      title: 'Reset password',
      addressSubtitle: 'Enter the address of your account to get a code by e-mail.',
      verifiedOnly:
        'Only a confirmed address gets a code, so that a typo cannot hand your record to a stranger.',
      codeSubtitle: 'If {{email}} is the confirmed address of an account, a code is on its way.',
      codeRequested: 'A new code was requested',
      newPassword: 'New password',
      signsOutDevices: 'A new password signs you out on all other devices.',
      submit: 'Save and sign in',
      done: 'Password changed',
    },
    verification: {
      title: 'Confirm your e-mail',
      codeSubtitle: 'Enter the code sent to {{email}}.',
      addressSubtitle: 'Correct the address, and a new code goes there.',
      help: 'No e-mail? Look in your spam folder. If the code has expired, send a new one.',
      keepAddress: 'Keep the address',
      submit: 'Confirm',
      done: 'E-mail address confirmed',
      reminder: 'Confirm {{email}} so that you can reset a forgotten password.',
      enterCode: 'Enter the code',
    },
  },
  de: {
    email: 'E-Mail-Adresse',
    password: 'Passwort',
    passwordHint: 'Mindestens {{count}} Zeichen.',
    code: 'Code aus der E-Mail',
    resendCode: 'Neuen Code senden',
    codeSent: 'Ein neuer Code ist unterwegs',
    changeAddress: 'Adresse ändern',
    sendCode: 'Code senden',
    signIn: 'Anmelden',
    createAccount: 'Konto erstellen',
    welcome: {
      title: 'Ihre Blutwerte verstehen',
      message: 'Befund scannen, sehen, was im Bereich liegt, und jeden Wert über Jahre verfolgen.',
      browse: 'Laborwerte nachschlagen',
      exampleCaption: 'Transportiert Sauerstoff',
    },
    login: {
      subtitle: 'Willkommen zurück. Ihre Werte liegen bereit.',
      expiredSubtitle:
        'Ihre Sitzung ist abgelaufen. Ihre Werte und Änderungen sind noch auf diesem Gerät.',
      forgotPassword: 'Passwort vergessen?',
    },
    register: {
      subtitle: 'Alle Ihre Werte an einem Ort, auf jedem Gerät.',
      promise:
        'Ihre Daten werden in Frankfurt am Main gespeichert. Keine Werbung, kein Verkauf von Gesundheitsdaten.',
      privacy: 'So gehen wir mit Ihren Daten um',
    },
    profile: {
      title: 'Über Sie',
      reason:
        'Referenzbereiche hängen von Alter und biologischem Geschlecht ab. Venula braucht beides, um Ihre Werte einzuordnen.',
      birthDate: 'Geburtsdatum',
      sex: 'Biologisches Geschlecht',
      changeLater: 'Sie können das später in den Einstellungen ändern.',
    },
    reset: {
      title: 'Passwort zurücksetzen',
      addressSubtitle:
        'Geben Sie die Adresse Ihres Kontos ein, um einen Code per E-Mail zu erhalten.',
      verifiedOnly:
        'Nur eine bestätigte Adresse erhält einen Code. So gelangen Ihre Daten nicht durch einen Tippfehler an Fremde.',
      codeSubtitle:
        'Falls {{email}} die bestätigte Adresse eines Kontos ist, erhalten Sie dort einen Code.',
      codeRequested: 'Neuer Code angefordert',
      newPassword: 'Neues Passwort',
      signsOutDevices: 'Ein neues Passwort meldet Sie auf allen anderen Geräten ab.',
      submit: 'Speichern und anmelden',
      done: 'Passwort geändert',
    },
    verification: {
      title: 'E-Mail bestätigen',
      codeSubtitle: 'Geben Sie den Code ein, der an {{email}} gesendet wurde.',
      addressSubtitle: 'Korrigieren Sie die Adresse. Dorthin geht ein neuer Code.',
      help: 'Keine E-Mail? Sehen Sie im Spam-Ordner nach. Ist der Code abgelaufen, fordern Sie einen neuen an.',
      keepAddress: 'Adresse behalten',
      submit: 'Bestätigen',
      done: 'E-Mail-Adresse bestätigt',
      reminder: 'Bestätigen Sie {{email}}, damit Sie ein vergessenes Passwort zurücksetzen können.',
      enterCode: 'Code eingeben',
    },
  },
  es: {
    email: 'Correo electrónico',
    password: 'Contraseña',
    passwordHint: 'Al menos {{count}} caracteres.',
    code: 'Código del correo',
    resendCode: 'Enviar un código nuevo',
    codeSent: 'Le hemos enviado un código nuevo',
    changeAddress: 'Cambiar la dirección',
    sendCode: 'Enviar código',
    signIn: 'Iniciar sesión',
    createAccount: 'Crear cuenta',
    welcome: {
      title: 'Entienda sus análisis de sangre',
      message:
        'Escanee un informe, vea qué está en rango y siga cada valor a lo largo de los años.',
      browse: 'Consultar valores',
      exampleCaption: 'Transporta oxígeno',
    },
    login: {
      subtitle: 'Hola de nuevo. Sus resultados le esperan.',
      expiredSubtitle:
        'Su sesión ha caducado. Sus resultados y cambios siguen en este dispositivo.',
      forgotPassword: '¿Ha olvidado la contraseña?',
    },
    register: {
      subtitle: 'Todos sus resultados en un solo lugar, en cualquier dispositivo.',
      promise:
        'Sus datos se guardan en Fráncfort (Alemania). Sin publicidad y sin venta de datos de salud.',
      privacy: 'Cómo se tratan sus datos',
    },
    profile: {
      title: 'Sobre usted',
      reason:
        'Los rangos de referencia dependen de la edad y del sexo biológico. Venula necesita ambos para saber qué está en rango en su caso.',
      birthDate: 'Fecha de nacimiento',
      sex: 'Sexo biológico',
      changeLater: 'Puede cambiar estos datos más tarde en Ajustes.',
    },
    reset: {
      title: 'Restablecer contraseña',
      addressSubtitle: 'Introduzca la dirección de su cuenta para recibir un código por correo.',
      verifiedOnly:
        'Solo una dirección confirmada recibe un código, para que sus datos no lleguen a un desconocido por una errata.',
      codeSubtitle: 'Si {{email}} es la dirección confirmada de una cuenta, recibirá un código.',
      codeRequested: 'Se ha solicitado un código nuevo',
      newPassword: 'Contraseña nueva',
      signsOutDevices: 'Una contraseña nueva cierra su sesión en los demás dispositivos.',
      submit: 'Guardar e iniciar sesión',
      done: 'Contraseña cambiada',
    },
    verification: {
      title: 'Confirme su correo',
      codeSubtitle: 'Introduzca el código enviado a {{email}}.',
      addressSubtitle: 'Corrija la dirección y le enviaremos allí un código nuevo.',
      help: '¿No le ha llegado? Mire en el correo no deseado. Si el código ha caducado, pida uno nuevo.',
      keepAddress: 'Mantener la dirección',
      submit: 'Confirmar',
      done: 'Correo electrónico confirmado',
      reminder: 'Confirme {{email}} para poder restablecer la contraseña si la olvida.',
      enterCode: 'Introducir el código',
    },
  },
});
