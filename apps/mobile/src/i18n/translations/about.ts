import { defineTranslations } from '../defineTranslations';

export const aboutTranslations = defineTranslations({
  en: {
    version: 'Version {{version}}',
    purpose: 'Venula documents and explains your lab results.',
    sources: 'Catalogue and sources',
    drugs: 'Medication names and ATC codes come from Wikidata (CC0).',
    assets: 'Font and icons',
    licence: '{{licence}} licence',
    libraries: 'Open-source libraries',
  },
  de: {
    version: 'App-Version {{version}}',
    purpose: 'Venula dokumentiert und erklärt Ihre Laborwerte.',
    sources: 'Katalog und Quellen',
    drugs: 'Wirkstoffnamen und ATC-Codes stammen aus Wikidata (CC0).',
    assets: 'Schrift und Symbole',
    licence: '{{licence}}-Lizenz',
    libraries: 'Open-Source-Bibliotheken',
  },
  es: {
    version: 'Versión {{version}}',
    purpose: 'Venula documenta y explica sus resultados de laboratorio.',
    sources: 'Catálogo y fuentes',
    drugs: 'Los nombres de los medicamentos y los códigos ATC proceden de Wikidata (CC0).',
    assets: 'Tipografía e iconos',
    licence: 'Licencia {{licence}}',
    libraries: 'Bibliotecas de código abierto',
  },
});
