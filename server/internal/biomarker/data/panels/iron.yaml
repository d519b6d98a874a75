- code: iron
  name: Iron
  sentence_name: iron
  specimen: serum_or_plasma
  loinc: 14798-3
  aliases: [Iron, Fe, "Iron, Total", Total Iron, Iron (Fe), Iron Level]
  canonical_unit: umol/L
  other_units: [{unit: ug/dL, factor: 0.1791}]
  direction: range
  female_range: {low: 9, high: 30}
  male_range: {low: 11, high: 32}
  plausible_range: {low: 0.3, high: 200}
  explanation:
    measures: The iron test shows how much iron was travelling in your blood at the time of the draw.
    high: High iron can relate to a recent supplement, or less often to the body absorbing and storing too much.
    low: Low iron can relate to blood loss, a low intake or inflammation, and is read together with ferritin.
    influences: Iron swings widely through the day and rises for hours after an iron tablet.

- code: tibc
  name: Total iron-binding capacity (TIBC)
  sentence_name: total iron-binding capacity
  specimen: serum_or_plasma
  loinc: 14800-7
  aliases: [Total iron-binding capacity (TIBC), TIBC, Total Iron Binding Capacity, Iron Binding Capacity,
    "Iron Binding Capacity, Total", Iron Bind. Cap. (TIBC), Total Iron Binding Cap]
  canonical_unit: umol/L
  other_units: [{unit: ug/dL, factor: 0.1791}]
  direction: range
  default_range: {low: 44, high: 80}
  plausible_range: {low: 5, high: 180}
  explanation:
    measures: Total iron-binding capacity shows how much iron your blood could carry if it were fully loaded.
    high: A high total iron-binding capacity often means iron stores are low and the body is trying to capture more.
    low: A low total iron-binding capacity can relate to inflammation, undernutrition, a liver condition or plentiful iron stores.
    influences: Pregnancy and the contraceptive pill can increase total iron-binding capacity.

- code: uibc
  name: Unsaturated iron-binding capacity (UIBC)
  sentence_name: unsaturated iron-binding capacity
  specimen: serum_or_plasma
  loinc: 22753-8
  aliases: [Unsaturated iron-binding capacity (UIBC), UIBC, Unsaturated Iron Binding Capacity,
    "Iron Binding Capacity, Unsaturated", Unsat. Iron Binding Capacity, Latent Iron Binding Capacity]
  canonical_unit: umol/L
  other_units: [{unit: ug/dL, factor: 0.1791}]
  direction: range
  default_range: {low: 20, high: 66}
  plausible_range: {low: 0, high: 160}
  explanation:
    measures: Unsaturated iron-binding capacity is the spare room that your blood has left for carrying iron.
    high: A high unsaturated iron-binding capacity means many carrying sites are empty, as happens when iron is in short supply.
    low: A low unsaturated iron-binding capacity can relate to a surplus of iron or to inflammation.
    influences: An iron tablet taken before the test can briefly lower unsaturated iron-binding capacity.

- code: transferrin
  name: Transferrin
  sentence_name: transferrin
  specimen: serum_or_plasma
  loinc: 3034-6
  aliases: [Transferrin, Transferrin Level, TRF]
  canonical_unit: g/L
  other_units: [{unit: mg/dL, factor: 0.01}]
  direction: range
  default_range: {low: 2, high: 3.6}
  plausible_range: {low: 0.1, high: 8}
  explanation:
    measures: Transferrin is the protein that ferries iron around your body.
    high: High transferrin is often the liver's response to low iron stores.
    low: Low transferrin can relate to inflammation, a low protein intake, a liver condition or excess iron.
    influences: Oestrogen raises transferrin, while a recent infection lowers it.

- code: transferrin_saturation
  name: Transferrin (iron) saturation
  sentence_name: transferrin saturation
  specimen: serum_or_plasma
  loinc: 14801-5
  aliases: [Transferrin (iron) saturation, Transferrin Saturation, Iron Saturation, TSAT, Saturation,
    Transferrin Sat, Iron Sat, Fe Saturation, Percent Saturation, Percent Transferrin Saturation,
    Transferrin Saturation Index, TIBC Saturation]
  canonical_unit: "%"
  direction: range
  female_range: {low: 15, high: 45}
  male_range: {low: 20, high: 50}
  plausible_range: {low: 0, high: 110}
  explanation:
    measures: Transferrin saturation is the share of your blood's iron-carrying capacity that is in use.
    high: High transferrin saturation can relate to iron supplements, repeated transfusions or an inherited tendency to store iron.
    low: Low transferrin saturation means little iron is available for making red cells, as with low stores or inflammation.
    influences: Transferrin saturation varies with meals and time of day, so a morning sample before any iron tablet is the most reliable.

- code: ferritin
  name: Ferritin
  sentence_name: ferritin
  specimen: serum_or_plasma
  loinc: 2276-4
  aliases: [Ferritin, Ferritin Level]
  canonical_unit: ug/L
  other_units: [{unit: ng/mL, factor: 1}]
  direction: range
  female_range: {low: 15, high: 200}
  male_range: {low: 30, high: 400}
  plausible_range: {low: 0.3, high: 100000}
  source:
    title: Ferritin Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/ferritin-blood-test/
  explanation:
    measures: Ferritin is the protein that stores iron, and its level is the best everyday guide to your iron reserves.
    high: High ferritin more often relates to inflammation, alcohol or fat in the liver than to too much iron.
    low: Low ferritin means iron stores are running down, which can relate to periods, diet, pregnancy or slow blood loss from the gut.
    influences: Any infection can lift ferritin for weeks and hide low stores, while donating blood lowers it.
