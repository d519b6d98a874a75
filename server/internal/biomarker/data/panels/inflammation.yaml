- code: crp
  name: C-reactive protein (CRP)
  sentence_name: CRP
  specimen: serum_or_plasma
  loinc: 1988-5
  aliases: [C-reactive protein (CRP), CRP, C-Reactive Protein, "CRP, Quantitative",
    "C-Reactive Protein, Quantitative", "C-Reactive Protein, Quant", C-Reactive Protein Level]
  canonical_unit: mg/L
  other_units: [{unit: mg/dL, factor: 10}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 5}
  plausible_range: {low: 0, high: 700}
  qualitative_scheme: negative_expected
  explanation:
    measures: CRP is a protein that your liver releases when there is inflammation anywhere in the body.
    high: High CRP can relate to an infection, an injury or an inflammatory condition, but it does not show where or why.
    low: Low CRP means the test found little sign of inflammation at the time.
    influences: Even a cold, dental work or a vaccination can raise CRP for several days.

- code: hs_crp
  name: High-sensitivity CRP
  sentence_name: high-sensitivity CRP
  specimen: serum_or_plasma
  loinc: 30522-7
  aliases: [High-sensitivity CRP, hs-CRP, hsCRP, CRP-hs, "CRP, High Sensitivity",
    High Sensitivity C-Reactive Protein, High Sensitive CRP, Highly Sensitive CRP,
    High Sensitive C-Reactive Protein, "C-Reactive Protein, High Sensitivity", hs C-Reactive Protein,
    C-Reactive Protein (hs), C-Reactive Protein (hs-CRP), "C-Reactive Protein, Cardiac", Cardiac CRP, Cardio CRP,
    Ultrasensitive CRP, Ultra Sensitive CRP]
  canonical_unit: mg/L
  other_units: [{unit: mg/dL, factor: 10}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 3}
  plausible_range: {low: 0, high: 700}
  explanation:
    measures: High-sensitivity CRP picks up very low levels of inflammation, which doctors weigh with other heart health results.
    high: A high-sensitivity CRP that stays raised on repeat tests is linked with heart disease, while a single high value often reflects a passing infection.
    low: A low high-sensitivity CRP suggests little background inflammation, which is favourable.
    influences: Smoking, extra weight, gum problems, poor sleep and any recent illness can lift high-sensitivity CRP.

- code: esr
  name: Erythrocyte sedimentation rate (ESR)
  sentence_name: ESR
  specimen: blood
  loinc: 30341-2
  aliases: [Erythrocyte sedimentation rate (ESR), ESR, Erythrocyte Sedimentation Rate, Sedimentation Rate, Sed Rate,
    ESR (Westergren), "Sedimentation Rate, Westergren", Sed Rate by Modified Westergren, Erythrocyte Sed Rate,
    ESR (1st hour), ESR (first hour)]
  canonical_unit: mm/h
  direction: lower_better
  benign_flags: [low]
  female_range: {high: 20}
  male_range: {high: 15}
  plausible_range: {low: 0, high: 200}
  source:
    title: Erythrocyte Sedimentation Rate (ESR)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/erythrocyte-sedimentation-rate-esr/
  explanation:
    measures: ESR measures how quickly red cells settle in a tube, which is an indirect sign of inflammation.
    high: A high ESR can relate to infection, an inflammatory condition or anaemia, and mild rises often have no clear cause.
    low: A low ESR is usual and seldom has any health meaning.
    influences: ESR runs higher with age, in women and in pregnancy, and takes weeks to settle after an illness.

- code: rheumatoid_factor
  name: Rheumatoid factor
  sentence_name: rheumatoid factor
  specimen: serum_or_plasma
  loinc: 11572-5
  aliases: [Rheumatoid factor, RF, RA Factor, Rheumatoid Factor (RF), Rheumatoid Factor (RA),
    Rheumatoid Arthritis Factor, RA Latex, "Rheumatoid Factor, Quantitative", RF Quantitative]
  canonical_unit: IU/mL
  other_units: [{unit: kIU/L, factor: 1}, {unit: U/mL, factor: 1}, {unit: kU/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 14}
  plausible_range: {low: 0, high: 15000}
  qualitative_scheme: negative_expected
  source:
    title: Rheumatoid Factor (RF) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/rheumatoid-factor-rf-test/
  explanation:
    measures: Rheumatoid factor is an antibody that doctors check when looking into joint pain or swelling.
    high: A raised rheumatoid factor can relate to rheumatoid arthritis, other immune conditions or a long infection, and some healthy people have it too.
    low: A low or negative rheumatoid factor is the usual result, although joint symptoms still deserve a doctor's view.
    influences: Rheumatoid factor becomes more common with age and with smoking.
