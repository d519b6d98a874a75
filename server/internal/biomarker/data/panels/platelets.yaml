- code: platelet_count
  name: Platelet count
  sentence_name: platelet count
  specimen: blood
  loinc: 777-3
  aliases: [Platelet count, Platelets, Platelet, Platelets Count, Plt, Plts, Plt Count, Thrombocytes,
    Thrombocyte Count, Total Platelet Count, Plats]
  canonical_unit: 10^9/L
  other_units:
    - {unit: 10^3/uL, factor: 1}
    - {unit: /uL, factor: 0.001}
    - {unit: lakh/cumm, factor: 100}
    - {unit: G/L, factor: 1}
  direction: range
  default_range: {low: 150, high: 450}
  plausible_range: {low: 1, high: 3000}
  critical_limits: {low: 37, high: 1000}
  source:
    title: Platelet Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/platelet-tests/
  explanation:
    measures: Platelets are tiny cell fragments that plug cuts and help your blood to clot.
    high: A high platelet count often follows infection, inflammation, surgery or low iron, and less often relates to the bone marrow making too many.
    low: A low platelet count can relate to a viral infection such as dengue, some medicines, a liver condition or the immune system clearing platelets early.
    influences: Platelets sometimes clump in the sample tube and read falsely low, which a repeat test can check.

- code: mpv
  name: Mean platelet volume (MPV)
  sentence_name: MPV
  specimen: blood
  loinc: 32623-1
  aliases: [Mean platelet volume (MPV), MPV, Mean Platelet Volume, Mean Platelet Vol, Mean Plt Volume]
  canonical_unit: fL
  direction: range
  default_range: {low: 7, high: 12.5}
  plausible_range: {low: 4, high: 20}
  source:
    title: MPV Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/mpv-blood-test/
  explanation:
    measures: MPV is the average size of your platelets, and younger platelets tend to be larger.
    high: A high MPV can mean that the body is replacing platelets quickly, and it is read together with the platelet count.
    low: A low MPV means smaller platelets, which seldom matters when the platelet count is in range.
    influences: Platelets swell in the sample tube, so MPV creeps up the longer blood waits to be tested.

- code: pdw
  name: Platelet distribution width (PDW)
  sentence_name: PDW
  specimen: blood
  loinc: 32207-3
  aliases: [Platelet distribution width (PDW), PDW, PDW-SD, PDW-CV, Platelet Distribution Width,
    Platelet Dist Width]
  canonical_unit: fL
  assay_units: ["%"]
  direction: range
  default_range: {low: 9, high: 17}
  plausible_range: {low: 4, high: 40}
  source:
    title: Platelet Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/platelet-tests/
  explanation:
    measures: PDW shows how much your platelets differ from one another in size.
    high: A high PDW means a mix of young and old platelets, which can relate to inflammation or faster platelet turnover.
    low: A low PDW means your platelets are uniform in size, which rarely matters by itself.
    influences: Analysers work out PDW in different ways, so results from two labs may not be comparable.

- code: plateletcrit
  name: Plateletcrit
  sentence_name: plateletcrit
  specimen: blood
  loinc: 51637-7
  aliases: [Plateletcrit, PCT, Plateletcrit (PCT), Platelet Crit, Platelet Haematocrit, Platelet Hematocrit,
    Thrombocrit]
  canonical_unit: "%"
  direction: range
  default_range: {low: 0.15, high: 0.4}
  plausible_range: {low: 0.001, high: 3}
  source:
    title: Platelet Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/platelet-tests/
  explanation:
    measures: Plateletcrit is the share of your blood's volume that platelets take up.
    high: A high plateletcrit usually mirrors a high platelet count, as can happen with inflammation or low iron.
    low: A low plateletcrit usually mirrors a low platelet count, which is the more useful number of the two.
    influences: Plateletcrit is calculated from platelet number and size, so clumping in the tube lowers it.

- code: platelet_large_cell_ratio
  name: Platelet large cell ratio (P-LCR)
  sentence_name: platelet large cell ratio
  specimen: blood
  loinc: 48386-7
  aliases: [Platelet large cell ratio (P-LCR), P-LCR, PLCR, Platelet Large Cell Ratio, Platelet to Large Cell Ratio,
    Large Platelet Ratio]
  canonical_unit: "%"
  direction: range
  default_range: {low: 13, high: 43}
  plausible_range: {low: 1, high: 85}
  source:
    title: Platelet Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/platelet-tests/
  explanation:
    measures: The platelet large cell ratio is the share of your platelets that are bigger than usual.
    high: A high platelet large cell ratio suggests more young platelets, as when the body is replacing them quickly.
    low: A low platelet large cell ratio means few large platelets, and is often seen when the platelet count is on the high side.
    influences: The platelet large cell ratio rises when a sample stands for some hours before testing.
