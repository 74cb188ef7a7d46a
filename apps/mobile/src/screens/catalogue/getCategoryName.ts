import { categories } from '@venula/catalogue';
import type { Language } from '@venula/domain';

export function getCategoryName(categoryId: string, language: Language): string {
  return categories.find(({ id }) => id === categoryId)?.names[language] ?? categoryId;
}
