const DESCRIPTORS_BY_TOPIC = {
  condition: 'fresh freshly frozen canned tinned bottled dried dry raw cooked live ripe soft firm day old stale',
  temperature: 'cold chilled warm lukewarm tepid hot boiling softened melted',
  preparation:
    'whole ground chopped diced sliced minced grated shredded crushed peeled pitted seedless boneless skinless ' +
    'toasted roasted smoked beaten brewed prepared seasoned ready made rolled',
  quality: 'free range organic homemade good quality pure lean rich strong plain unbleached unwaxed unsweetened',
  connective: 'and of in with',
  diet: 'low reduced sodium fat',
  size: 'small medium large jumbo baby fine finely coarse coarsely roughly thinly very',
  portion: 'leaf leaves sprig sprigs wedges halves pieces chunks strips spears florets fillet fillets steak steaks',
};

/** Normalised words that qualify a food without naming it. A search result need not contain them. */
export const DESCRIPTOR_WORDS: ReadonlySet<string> = new Set(Object.values(DESCRIPTORS_BY_TOPIC).join(' ').split(' '));
