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
  explanation:
    measures: Total testosterone measures a sex hormone that supports muscle, bone and sex drive in both men and women.
    high: High total testosterone can relate to hormone products or, in women, to polycystic ovary syndrome.
    low: Low total testosterone can relate to ageing, extra weight, long-term illness, or the glands that make and control it.
    influences: Total testosterone peaks in the morning and dips after food, short sleep or illness.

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
  explanation:
    measures: Free testosterone is the small part of testosterone that is not bound to proteins and is ready for the body to use.
    high: High free testosterone can relate to low SHBG or hormone treatment, and in women may go with acne or extra hair growth.
    low: Low free testosterone can relate to high SHBG, getting older or the body producing less of the hormone.
    influences: Labs measure or calculate free testosterone in different ways, so their results can differ severalfold.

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
  explanation:
    measures: SHBG is a protein from your liver that binds sex hormones and controls how much of them is free to act.
    high: High SHBG can relate to oestrogen, an overactive thyroid, a liver condition or a low body weight.
    low: Low SHBG can relate to insulin resistance, extra weight or an underactive thyroid.
    influences: The contraceptive pill and pregnancy raise SHBG markedly, and in men it climbs with age.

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
  explanation:
    measures: Oestradiol is the main form of oestrogen, which guides the menstrual cycle and protects bone in both sexes.
    high: High oestradiol is natural just before ovulation and in pregnancy, and can also relate to hormone or fertility treatment.
    low: Low oestradiol is natural after menopause, and before then can relate to low body weight, intense training or less active ovaries.
    influences: Oestradiol changes several times over within one cycle, so the day of the test matters.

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
  explanation:
    measures: Progesterone is the hormone that rises after ovulation to prepare the womb for pregnancy.
    high: High progesterone usually reflects recent ovulation, pregnancy or progesterone treatment.
    low: Low progesterone is expected early in the cycle, after menopause and in men, and later in a cycle can mean that no egg was released.
    influences: Progesterone peaks about a week before a period, and hormonal contraception can keep it low.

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
  explanation:
    measures: FSH is a hormone from the pituitary gland that prompts eggs to mature or sperm to be made.
    high: High FSH is natural around and after menopause, and at other times can mean the ovaries or testes are responding less.
    low: Low FSH can relate to pregnancy, stress, low body weight or a quieter pituitary gland.
    influences: FSH depends on age and cycle day, and the contraceptive pill suppresses it.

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
  explanation:
    measures: LH is a pituitary hormone that triggers ovulation in women and testosterone production in men.
    high: High LH is natural at mid-cycle and after menopause, and can also relate to polycystic ovary syndrome or less active testes.
    low: Low LH can relate to undereating, heavy training, hormone medicines or the pituitary gland.
    influences: LH is released in pulses, so two samples taken on the same day can differ.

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
  explanation:
    measures: Prolactin is the pituitary hormone best known for starting breast milk production.
    high: High prolactin can relate to pregnancy, breastfeeding, some medicines, an underactive thyroid or a small, usually harmless pituitary growth.
    low: Low prolactin rarely matters unless other pituitary hormones are low as well.
    influences: Sleep, exercise and even nerves about the needle can raise prolactin briefly.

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
  explanation:
    measures: Cortisol is a hormone from your adrenal glands that manages energy, blood pressure and the response to stress.
    high: High cortisol often relates to stress, illness or oestrogen medicines, and rarely to glands that make too much.
    low: Low cortisol can reflect a sample taken late in the day or steroid medicines, and sometimes underactive adrenal glands.
    influences: Cortisol is highest soon after waking and lowest near midnight, so test time and shift work matter a great deal.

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
  explanation:
    measures: DHEA sulphate is an adrenal hormone that your body turns into testosterone and oestrogen.
    high: High DHEA sulphate can relate to supplements, polycystic ovary syndrome or more active adrenal glands.
    low: Low DHEA sulphate is common in later life, and can relate to steroid medicines or less active adrenal glands.
    influences: DHEA sulphate peaks in your twenties and falls steadily afterwards, so its range depends on age.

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
  explanation:
    measures: IGF-1 is made by the liver in response to growth hormone, and gives a steady picture of that hormone's activity.
    high: High IGF-1 is natural in puberty and pregnancy, and otherwise can relate to extra growth hormone.
    low: Low IGF-1 can relate to undernutrition, a liver condition or making less growth hormone.
    influences: IGF-1 declines with age, and fasting or oestrogen tablets can lower it.
