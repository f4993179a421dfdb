import type * as en from '../en/places';

export const problems: typeof en.problems = {
  state: 'Escribe un estado de EE. UU., como IL o Illinois.',
  zip: 'El código postal tiene cinco dígitos, como 60611.',
  zip_unknown:
    'No podemos ubicar este código postal. Revísalo o usa uno cercano.',
  zip_state:
    'El código postal {{zip}} está en {{city}}, {{state}}. Revisa el código postal y el estado.',
  map_box: 'Esta área del mapa está vacía.',
};
