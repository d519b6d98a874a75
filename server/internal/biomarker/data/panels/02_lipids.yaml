code: lipids
name: Cholesterol and lipids
sentence_name: cholesterol
source:
  title: Cholesterol Levels
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/cholesterol-levels/
biomarkers:
  - code: total_cholesterol
    name: Total cholesterol
    sentence_name: total cholesterol
    specimen: serum_or_plasma
    loinc: 14647-2
    aliases: [Total cholesterol, Cholesterol, "Cholesterol, Total", Chol, Total Chol, Chol Total, T. Cholesterol,
      T. Chol, TC, Cholesterol Level, Total Cholesterol Level]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 5.19}
    plausible_range: {low: 0.5, high: 40}

  - code: ldl_cholesterol
    name: LDL cholesterol
    sentence_name: LDL cholesterol
    specimen: serum_or_plasma
    loinc: 22748-8
    aliases: [LDL cholesterol, LDL, LDL-C, LDLC, LDL Chol, "Cholesterol, LDL", Low Density Lipoprotein,
      Low Density Lipoprotein Cholesterol, Low Density Lipoprotein (LDL), "LDL Cholesterol, Calculated",
      LDL Cholesterol Calc, LDL Chol Calc, LDL Chol Calc (NIH), LDL Calculated, LDL Calc, Calculated LDL,
      Calculated LDL Cholesterol, LDL-C (Calc), LDL-C (Calculated), "LDL Cholesterol, Direct", LDL Direct,
      LDL-C Direct, Direct LDL, Direct LDL Cholesterol, LDL Cholesterol (Measured), LDL Cholesterol Level,
      LDL (Bad) Cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 3.39}
    plausible_range: {low: 0.05, high: 30}

  - code: hdl_cholesterol
    name: HDL cholesterol
    sentence_name: HDL cholesterol
    specimen: serum_or_plasma
    loinc: 14646-4
    aliases: [HDL cholesterol, HDL, HDL-C, HDLC, HDL Chol, "Cholesterol, HDL", High Density Lipoprotein,
      High Density Lipoprotein Cholesterol, High Density Lipoprotein (HDL), "HDL Cholesterol, Direct", HDL Direct,
      Direct HDL, Direct HDL Cholesterol, HDL Cholesterol Level, HDL (Good) Cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: higher_better
    benign_flags: [high]
    default_range: {low: 1}
    plausible_range: {low: 0.05, high: 6}

  - code: non_hdl_cholesterol
    name: Non-HDL cholesterol
    sentence_name: non-HDL cholesterol
    specimen: serum_or_plasma
    loinc: 70204-3
    aliases: [Non-HDL cholesterol, Non-HDL, Non-HDL-C, Non-HDLC, NonHDL, NonHDL Cholesterol, Non-HDL Chol,
      "Cholesterol, Non-HDL", "Non-HDL Cholesterol, Calculated", Non-HDL Cholesterol Level,
      Non High Density Lipoprotein Cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 4.09}
    plausible_range: {low: 0.1, high: 38}
    source:
      title: "Cholesterol Levels: What You Need to Know"
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/cholesterollevelswhatyouneedtoknow.html

  - code: vldl_cholesterol
    name: VLDL cholesterol
    sentence_name: VLDL cholesterol
    specimen: serum_or_plasma
    loinc: 25371-6
    aliases: [VLDL cholesterol, VLDL, VLDL-C, VLDL Chol, "Cholesterol, VLDL", Very Low Density Lipoprotein,
      Very Low Density Lipoprotein Cholesterol, "VLDL Cholesterol, Calculated", VLDL Cholesterol Calc,
      VLDL Cholesterol Cal, VLDL Calculated]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 0.78}
    plausible_range: {low: 0, high: 15}

  - code: triglycerides
    name: Triglycerides
    sentence_name: triglyceride level
    specimen: serum_or_plasma
    loinc: 14927-8
    aliases: [Triglycerides, Triglyceride, TG, TGL, Trig, Trigs, Fasting Triglycerides, "Triglycerides, Fasting",
      Total Triglycerides, Triacylglycerol, Triglyceride Level, Triglyceride Levels]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.01129}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 1.7}
    plausible_range: {low: 0.1, high: 120}
    source:
      title: Triglycerides Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/triglycerides-test/

  - code: cholesterol_hdl_ratio
    name: Total cholesterol/HDL ratio
    sentence_name: total cholesterol/HDL ratio
    specimen: serum_or_plasma
    loinc: 32309-7
    aliases: [Total cholesterol/HDL ratio, Chol/HDL Ratio, Chol/HDL, Chol/HDLC Ratio, Chol/HDL-C Ratio,
      Cholesterol/HDL Ratio, Cholesterol/HDL, Total Cholesterol/HDL, Total Cholesterol/HDL-C Ratio,
      Total Cholesterol/HDL Cholesterol Ratio, Cholesterol/HDL Cholesterol Ratio, Total Chol/HDL Ratio,
      Total Chol/HDL, T. Chol/HDL Ratio, T. Chol/HDL, TC/HDL, TC/HDL Ratio, TC/HDL-C, TC/HDL-C Ratio,
      TC/HDL Cholesterol Ratio, Total/HDL Ratio, Total/HDL Cholesterol Ratio, Cholesterol to HDL Ratio,
      Total Cholesterol to HDL Ratio, Cholesterol Ratio, Cardiac Risk Ratio, Coronary Risk Ratio]
    canonical_unit: ratio
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 4.99}
    plausible_range: {low: 1, high: 40}

  - code: ldl_hdl_ratio
    name: LDL/HDL ratio
    sentence_name: LDL/HDL ratio
    specimen: serum_or_plasma
    loinc: 11054-4
    aliases: [LDL/HDL ratio, LDL/HDL, LDL-C/HDL-C, LDL-C/HDL-C Ratio, LDLC/HDLC Ratio, LDL/HDL Cholesterol Ratio,
      LDL Cholesterol/HDL Cholesterol Ratio, LDL Chol/HDL Chol Ratio, LDL to HDL Ratio]
    canonical_unit: ratio
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 3.5}
    plausible_range: {low: 0.02, high: 30}

  - code: apolipoprotein_a1
    name: Apolipoprotein A1
    sentence_name: apolipoprotein A1
    specimen: serum_or_plasma
    loinc: 1869-7
    aliases: [Apolipoprotein A1, Apo A1, ApoA1, Apo A-1, Apo A-I, ApoA-I, Apolipoprotein A-1, Apolipoprotein A-I,
      Apolipoprotein AI, Apolipoprotein A1 (Apo A1)]
    canonical_unit: g/L
    other_units: [{unit: mg/dL, factor: 0.01}]
    direction: higher_better
    benign_flags: [high]
    female_range: {low: 1.25}
    male_range: {low: 1.1}
    plausible_range: {low: 0.05, high: 4}

  - code: apolipoprotein_b
    name: Apolipoprotein B
    sentence_name: apolipoprotein B
    specimen: serum_or_plasma
    loinc: 1884-6
    aliases: [Apolipoprotein B, Apo B, ApoB, Apo B-100, Apo B100, Apolipoprotein B-100, Apolipoprotein B100,
      Apolipoprotein B (Apo B)]
    canonical_unit: g/L
    other_units: [{unit: mg/dL, factor: 0.01}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 1.2}
    plausible_range: {low: 0.05, high: 5}
    source:
      title: Apolipoprotein B100
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/ency/article/003502.htm

  - code: apob_apoa1_ratio
    name: Apolipoprotein B/A1 ratio
    sentence_name: apolipoprotein B/A1 ratio
    specimen: serum_or_plasma
    loinc: 1874-7
    aliases: [Apolipoprotein B/A1 ratio, Apo B/A1 Ratio, Apo B/A1, Apo B/Apo A1, Apo B/Apo A1 Ratio, ApoB/ApoA1,
      ApoB/ApoA1 Ratio, ApoB/A1 Ratio, Apo B/A-1 Ratio, Apolipoprotein B/A1, Apolipoprotein B/A-I Ratio,
      Apolipoprotein B/Apolipoprotein A1 Ratio]
    canonical_unit: ratio
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 0.8}
    male_range: {high: 0.9}
    plausible_range: {low: 0.05, high: 6}

  - code: lipoprotein_a_molar
    name: Lipoprotein(a), molar
    sentence_name: lipoprotein(a)
    specimen: serum_or_plasma
    loinc: 43583-4
    aliases: ["Lipoprotein(a), molar", Lipoprotein (a), Lp(a), Lpa, Lipoprotein a (Lp(a)), Lipo (a)]
    canonical_unit: nmol/L
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 74.9}
    plausible_range: {low: 0, high: 1500}
    source:
      title: Lipoprotein (a) Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/lipoprotein-a-blood-test/

  - code: lipoprotein_a_mass
    name: Lipoprotein(a), mass
    sentence_name: lipoprotein(a)
    specimen: serum_or_plasma
    loinc: 10835-7
    aliases: ["Lipoprotein(a), mass", Lipoprotein (a), Lp(a), Lpa, Lipoprotein a (Lp(a)), Lipo (a), Lp(a) Mass]
    canonical_unit: mg/dL
    other_units: [{unit: mg/L, factor: 0.1}, {unit: g/L, factor: 100}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 29.9}
    plausible_range: {low: 0, high: 600}
    source:
      title: Lipoprotein (a) Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/lipoprotein-a-blood-test/
