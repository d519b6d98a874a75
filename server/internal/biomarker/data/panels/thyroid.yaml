- code: tsh
  name: Thyroid-stimulating hormone (TSH)
  sentence_name: TSH
  specimen: serum_or_plasma
  loinc: 3016-3
  aliases: [Thyroid-stimulating hormone (TSH), TSH, Thyroid Stimulating Hormone, Thyrotropin, Thyrotrophin,
    Thyroid Stim. Hormone, "TSH, Ultrasensitive", Ultrasensitive TSH, TSH Ultra Sensitive, TSH 3rd Generation,
    "TSH, Third Generation", hs-TSH, uTSH, TSH Level, High Sensitivity TSH, hTSH, sTSH]
  canonical_unit: mIU/L
  other_units: [{unit: uIU/mL, factor: 1}, {unit: mU/L, factor: 1}, {unit: uU/mL, factor: 1}]
  direction: range
  default_range: {low: 0.4, high: 4.5}
  plausible_range: {low: 0, high: 1500}
  explanation:
    measures: TSH is the signal from your brain that tells the thyroid gland how much hormone to make.
    high: High TSH means the body is asking for more thyroid hormone, which can relate to an underactive thyroid.
    low: Low TSH can relate to an overactive thyroid, thyroid hormone tablets or early pregnancy.
    influences: TSH is higher at night and early in the morning, and a recent illness or biotin supplements can distort it.

- code: free_t4
  name: Free T4
  sentence_name: free T4
  specimen: serum_or_plasma
  loinc: 14920-3
  aliases: [Free T4, FT4, "T4, Free", Free Thyroxine, "Thyroxine, Free", Free Thyroxine (FT4), Free Thyroxine (T4),
    Free T4 (FT4), "Thyroxine (T4), Free", "T4, Free (Direct)", "Thyroxine (T4) Free, Direct", Free T4 Level]
  canonical_unit: pmol/L
  other_units: [{unit: ng/dL, factor: 12.87}, {unit: ng/L, factor: 1.287}]
  direction: range
  default_range: {low: 10, high: 23}
  plausible_range: {low: 0.3, high: 200}
  source:
    title: Thyroxine (T4) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/thyroxine-t4-test/
  explanation:
    measures: Free T4 is the available form of thyroxine, the main hormone that your thyroid makes to set the body's pace.
    high: High free T4 can relate to an overactive or inflamed thyroid, or to thyroxine tablets.
    low: Low free T4 can relate to an underactive thyroid or, less often, to the pituitary gland that controls it.
    influences: Taking thyroxine shortly before the test, or high-dose biotin, can make free T4 read higher.

- code: free_t3
  name: Free T3
  sentence_name: free T3
  specimen: serum_or_plasma
  loinc: 14928-6
  aliases: [Free T3, FT3, "T3, Free", Free Triiodothyronine, Free Tri-iodothyronine, "Triiodothyronine, Free",
    Free Triiodothyronine (FT3), Free T3 (FT3), "Triiodothyronine (T3), Free", Free T3 Level]
  canonical_unit: pmol/L
  other_units:
    - {unit: pg/mL, factor: 1.536}
    - {unit: ng/L, factor: 1.536}
    - {unit: ng/dL, factor: 15.36}
    - {unit: pg/dL, factor: 0.01536}
  direction: range
  default_range: {low: 3.1, high: 6.8}
  plausible_range: {low: 0.3, high: 80}
  source:
    title: Triiodothyronine (T3) Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/triiodothyronine-t3-tests/
  explanation:
    measures: Free T3 is the available form of the most active thyroid hormone, which your body makes mostly from T4.
    high: High free T3 can relate to an overactive thyroid, particularly when TSH is low.
    low: Low free T3 is common during illness or strict dieting, and can also go with an underactive thyroid.
    influences: Calorie intake, recent illness and supplements containing biotin or thyroid extract can sway free T3.

- code: total_t4
  name: Total T4
  sentence_name: total T4
  specimen: serum_or_plasma
  loinc: 14921-1
  aliases: [Total T4, T4, TT4, "T4, Total", Thyroxine, Total Thyroxine, "Thyroxine, Total", Thyroxine (T4),
    Total Thyroxine (T4), "Thyroxine (T4), Total"]
  canonical_unit: nmol/L
  other_units: [{unit: ug/dL, factor: 12.87}]
  direction: range
  default_range: {low: 60, high: 160}
  plausible_range: {low: 2, high: 600}
  source:
    title: Thyroxine (T4) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/thyroxine-t4-test/
  explanation:
    measures: Total T4 counts all the thyroxine in your blood, both the free part and the part bound to proteins.
    high: High total T4 can relate to an overactive thyroid, or simply to having more of the proteins that carry it.
    low: Low total T4 can relate to an underactive thyroid or to having fewer carrier proteins.
    influences: Pregnancy and the contraceptive pill raise total T4 without changing how the thyroid works.

- code: total_t3
  name: Total T3
  sentence_name: total T3
  specimen: serum_or_plasma
  loinc: 14930-2
  aliases: [Total T3, T3, TT3, "T3, Total", Triiodothyronine, Tri-iodothyronine, Total Triiodothyronine,
    "Triiodothyronine, Total", Triiodothyronine (T3), Total Triiodothyronine (T3), "Triiodothyronine (T3), Total"]
  canonical_unit: nmol/L
  other_units: [{unit: ng/dL, factor: 0.01536}, {unit: ng/mL, factor: 1.536}]
  direction: range
  default_range: {low: 1.2, high: 3.1}
  plausible_range: {low: 0.1, high: 20}
  source:
    title: Triiodothyronine (T3) Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/triiodothyronine-t3-tests/
  explanation:
    measures: Total T3 counts both the free and the protein-bound forms of your most active thyroid hormone.
    high: High total T3 can relate to an overactive thyroid, and is read together with TSH.
    low: Low total T3 often reflects the body saving energy during illness or fasting, rather than a thyroid problem.
    influences: Oestrogen raises total T3, while steroid medicines and some heart medicines lower it.

- code: tpo_antibody
  name: Thyroid peroxidase antibody
  sentence_name: thyroid peroxidase antibody
  specimen: serum_or_plasma
  loinc: 8099-4
  aliases: [Thyroid peroxidase antibody, Anti-TPO, TPO, TPO Ab, TPOAb, TPO Antibody, TPO Antibodies,
    Anti-TPO Antibody, Anti-TPO Antibodies, Anti-TPO Ab, Thyroid Peroxidase Antibodies, Thyroid Peroxidase Ab,
    Thyroid Peroxidase (TPO) Ab, Anti-Thyroid Peroxidase, Anti-Thyroid Peroxidase Antibody,
    Anti-Thyroid Peroxidase Antibodies, Thyroperoxidase Antibody, Anti-Microsomal Antibody]
  canonical_unit: IU/mL
  other_units: [{unit: kIU/L, factor: 1}, {unit: U/mL, factor: 1}, {unit: kU/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 34}
  plausible_range: {low: 0, high: 30000}
  qualitative_scheme: negative_expected
  source:
    title: Thyroid Antibody Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/thyroid-antibody-tests/
  explanation:
    measures: Thyroid peroxidase antibody shows whether your immune system is reacting to an enzyme in the thyroid.
    high: A raised thyroid peroxidase antibody can relate to Hashimoto's or Graves' disease, though many people who have it keep normal thyroid function.
    low: A low or negative thyroid peroxidase antibody is the usual result.
    influences: Thyroid peroxidase antibody is more common in women and with age, and levels from different labs do not compare well.

- code: thyroglobulin_antibody
  name: Thyroglobulin antibody
  sentence_name: thyroglobulin antibody
  specimen: serum_or_plasma
  loinc: 8098-6
  aliases: [Thyroglobulin antibody, Anti-Tg, Tg Ab, TgAb, Anti-Tg Antibody, Anti-Tg Ab, Thyroglobulin Antibodies,
    Thyroglobulin Ab, Anti-Thyroglobulin, Anti-Thyroglobulin Antibody, Anti-Thyroglobulin Antibodies,
    Antithyroglobulin Antibody, Anti-Thyroglobulin Ab]
  canonical_unit: IU/mL
  other_units: [{unit: kIU/L, factor: 1}, {unit: U/mL, factor: 1}, {unit: kU/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  plausible_range: {low: 0, high: 50000}
  qualitative_scheme: negative_expected
  source:
    title: Thyroid Antibody Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/thyroid-antibody-tests/
  explanation:
    measures: Thyroglobulin antibody shows whether your immune system is reacting to the protein in which thyroid hormone is stored.
    high: A raised thyroglobulin antibody can relate to an autoimmune thyroid condition, and is also found in some healthy people.
    low: A low or negative thyroglobulin antibody is what most people have.
    influences: Thyroglobulin antibody methods use very different cut-offs, so only your own lab's range applies.
