code: hormones
name: Hormones
sentence_name: hormone
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: testosterone_total
    name: Total testosterone
    sentence_name: total testosterone
    specimen: serum_or_plasma
    loinc: 14913-8
    aliases: [Total testosterone, Testosterone, "Testosterone, Total", "Testosterone, Total, MS",
      "Testosterone, Total, LC/MS", Testosterone Level]
    canonical_unit: nmol/L
    other_units: [{unit: ng/dL, factor: 0.03467}, {unit: ng/mL, factor: 3.467}, {unit: ug/L, factor: 3.467}]
    direction: range
    plausible_range: {low: 0, high: 200}
    source:
      title: Testosterone Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/testosterone-levels-test/

  - code: testosterone_free
    name: Free testosterone
    sentence_name: free testosterone
    specimen: serum_or_plasma
    loinc: 14914-6
    aliases: [Free testosterone, "Testosterone, Free", Free Testosterone (Direct), "Free Testosterone, Calculated",
      Calculated Free Testosterone, "Testosterone, Free, Calculated", Free Testosterone (Calc)]
    canonical_unit: pmol/L
    other_units: [{unit: nmol/L, factor: 1000}, {unit: pg/mL, factor: 3.467}, {unit: ng/dL, factor: 34.67}]
    direction: range
    plausible_range: {low: 0, high: 6000}
    source:
      title: Testosterone Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/testosterone-levels-test/

  - code: shbg
    name: Sex hormone-binding globulin (SHBG)
    sentence_name: SHBG
    specimen: serum_or_plasma
    loinc: 13967-5
    aliases: [Sex hormone-binding globulin (SHBG), SHBG, Sex Hormone Binding Globulin, Sex Horm Binding Glob,
      Sex Hormone Binding Glob]
    canonical_unit: nmol/L
    direction: range
    plausible_range: {low: 1, high: 800}
    source:
      title: SHBG Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/shbg-blood-test/

  - code: oestradiol
    name: Oestradiol (E2)
    sentence_name: oestradiol
    specimen: serum_or_plasma
    loinc: 14715-7
    aliases: [Oestradiol (E2), Oestradiol, Estradiol, E2, Estradiol (E2), 17-Beta Oestradiol, 17-Beta Estradiol,
      "Estradiol, Sensitive", "Estradiol, Ultrasensitive", Oestradiol Level]
    canonical_unit: pmol/L
    other_units: [{unit: pg/mL, factor: 3.671}, {unit: ng/L, factor: 3.671}]
    direction: range
    plausible_range: {low: 0, high: 200000}
    source:
      title: Estrogen Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/estrogen-levels-test/

  - code: progesterone
    name: Progesterone
    sentence_name: progesterone
    specimen: serum_or_plasma
    loinc: 14890-8
    aliases: [Progesterone, P4, Progesterone (P4), Day 21 Progesterone, Progesterone Level]
    canonical_unit: nmol/L
    other_units: [{unit: ng/mL, factor: 3.18}, {unit: ug/L, factor: 3.18}]
    direction: range
    plausible_range: {low: 0, high: 2000}
    source:
      title: Progesterone Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/progesterone-test/

  - code: fsh
    name: Follicle-stimulating hormone (FSH)
    sentence_name: FSH
    specimen: serum_or_plasma
    loinc: 15067-2
    aliases: [Follicle-stimulating hormone (FSH), FSH, Follicle Stimulating Hormone, Follicular Stimulating Hormone,
      Follicle Stim. Hormone, Follitropin, FSH Level]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
    direction: range
    plausible_range: {low: 0, high: 400}
    source:
      title: Follicle-Stimulating Hormone (FSH) Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/follicle-stimulating-hormone-fsh-levels-test/

  - code: lh
    name: Luteinising hormone (LH)
    sentence_name: LH
    specimen: serum_or_plasma
    loinc: 10501-5
    aliases: [Luteinising hormone (LH), LH, Luteinising Hormone, Luteinizing Hormone, Luteinizing Hormone (LH),
      Lutropin, LH Level]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
    direction: range
    plausible_range: {low: 0, high: 400}
    source:
      title: Luteinizing Hormone (LH) Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/luteinizing-hormone-lh-levels-test/

  - code: prolactin
    name: Prolactin
    sentence_name: prolactin
    specimen: serum_or_plasma
    loinc: 15081-3
    aliases: [Prolactin, PRL, Prolactin (PRL), Total Prolactin, Prolactin Level]
    canonical_unit: mIU/L
    other_units:
      - {unit: uIU/mL, factor: 1}
      - {unit: ng/mL, factor: 21.2}
      - {unit: ug/L, factor: 21.2}
      - {unit: mU/L, factor: 1}
    direction: range
    plausible_range: {low: 0, high: 500000}
    source:
      title: Prolactin Levels
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prolactin-levels/

  - code: cortisol
    name: Cortisol
    sentence_name: cortisol
    specimen: serum_or_plasma
    loinc: 14675-3
    aliases: [Cortisol, "Cortisol, Total", Total Cortisol, "Cortisol, AM", "Cortisol, A.M.", AM Cortisol,
      Morning Cortisol, "Cortisol, Morning", "Cortisol, PM", "Cortisol, Evening", Cortisol (8 am), Cortisol (9 am),
      Random Cortisol, "Cortisol, Random", Cortisol Level]
    canonical_unit: nmol/L
    other_units: [{unit: ug/dL, factor: 27.59}, {unit: ng/mL, factor: 2.759}, {unit: ug/L, factor: 2.759}]
    direction: range
    plausible_range: {low: 0, high: 8000}
    source:
      title: Cortisol Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/cortisol-test/

  - code: dhea_sulphate
    name: DHEA sulphate
    sentence_name: DHEA sulphate
    specimen: serum_or_plasma
    loinc: 14688-6
    aliases: [DHEA sulphate, DHEA-S, DHEAS, DHEA Sulfate, DHEA-SO4, Dehydroepiandrosterone Sulphate,
      Dehydroepiandrosterone Sulfate]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.02714}, {unit: ug/mL, factor: 2.714}, {unit: ng/mL, factor: 0.002714}]
    direction: range
    plausible_range: {low: 0, high: 100}
    source:
      title: DHEA Sulfate Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/dhea-sulfate-test/

  - code: igf_1
    name: Insulin-like growth factor 1 (IGF-1)
    sentence_name: IGF-1
    specimen: serum_or_plasma
    loinc: 2484-4
    aliases: [Insulin-like growth factor 1 (IGF-1), IGF-1, IGF1, IGF-I, Insulin-Like Growth Factor 1,
      Insulin-Like Growth Factor I, Somatomedin C]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}, {unit: nmol/L, factor: 7.649}]
    direction: range
    plausible_range: {low: 3, high: 2500}
    source:
      title: IGF-1 (Insulin-like Growth Factor 1) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/igf-1-insulin-like-growth-factor-1-test/
