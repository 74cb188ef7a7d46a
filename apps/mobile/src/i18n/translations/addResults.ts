import { defineTranslations } from '../defineTranslations';

export const addResultsTranslations = defineTranslations({
  en: {
    title: 'Add results',
    reportTitle: 'Import report',
    photo: { title: 'Take a photo', subtitle: 'Scan one or more pages' },
    pdf: { title: 'Choose a PDF', subtitle: 'From your lab or practice' },
    manual: { title: 'Enter manually', subtitle: 'Type in your values' },
    previousApp: { title: 'Import from previous app', subtitle: 'CSV, Excel or JSON export' },
    picker: {
      search: 'Search lab values',
      alreadyAdded: 'Already added',
      create: 'Add “{{name}}” as a custom value',
      noMatch: 'No lab value found. Check the spelling or try an abbreviation.',
    },
    addDraw: 'Add draw',
  },
  de: {
    title: 'Werte hinzufügen',
    reportTitle: 'Befund importieren',
    photo: { title: 'Foto aufnehmen', subtitle: 'Eine oder mehrere Seiten scannen' },
    pdf: { title: 'PDF auswählen', subtitle: 'Aus Ihrem Labor oder Ihrer Praxis' },
    manual: { title: 'Von Hand eingeben', subtitle: 'Werte selbst eintippen' },
    previousApp: {
      title: 'Aus früherer App importieren',
      subtitle: 'CSV-, Excel- oder JSON-Export',
    },
    picker: {
      search: 'Laborwerte suchen',
      alreadyAdded: 'Bereits hinzugefügt',
      create: '„{{name}}“ als eigenen Wert anlegen',
      noMatch:
        'Kein Laborwert gefunden. Prüfen Sie die Schreibweise oder versuchen Sie eine Abkürzung.',
    },
    addDraw: 'Blutabnahme hinzufügen',
  },
  es: {
    title: 'Añadir resultados',
    reportTitle: 'Importar informe',
    photo: { title: 'Hacer una foto', subtitle: 'Escanee una o varias páginas' },
    pdf: { title: 'Elegir un PDF', subtitle: 'De su laboratorio o consulta' },
    manual: { title: 'Introducir a mano', subtitle: 'Escriba sus valores' },
    previousApp: { title: 'Importar de otra app', subtitle: 'Archivo CSV, Excel o JSON' },
    picker: {
      search: 'Buscar valores de laboratorio',
      alreadyAdded: 'Ya añadido',
      create: 'Añadir «{{name}}» como valor propio',
      noMatch: 'No se ha encontrado ningún valor. Revise la ortografía o pruebe una abreviatura.',
    },
    addDraw: 'Añadir análisis',
  },
});
