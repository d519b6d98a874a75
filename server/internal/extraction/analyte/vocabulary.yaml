# Abbreviations and variants of one word. They apply to catalogue aliases and printed names alike.
synonyms:
  ab: antibody
  abs: absolute
  adj: adjusted
  antibodies: antibody
  apo: apolipoprotein
  avg: average
  basophiles: basophil
  bili: bilirubin
  calc: calculated
  calculation: calculated
  casts: cast
  cells: cell
  chol: cholesterol
  cholest: cholesterol
  cnt: count
  conc: concentration
  cor: corrected
  corp: corpuscular
  corpusc: corpuscular
  corr: corrected
  creat: creatinine
  ct: count
  dist: distribution
  distrib: distribution
  distribut: distribution
  eosinophiles: eosinophil
  est: estimated
  estim: estimated
  filt: filtration
  gen: generation
  glom: glomerular
  glu: glucose
  gluc: glucose
  hep: hepatitis
  hgb: hb
  hours: hour
  hr: hour
  hrs: hour
  inorg: inorganic
  kalium: potassium
  mins: min
  minutes: min
  natrium: sodium
  neutrophiles: neutrophil
  rbcs: rbc
  refl: reflex
  rfx: reflex
  sat: saturation
  sens: sensitivity
  sensitive: sensitivity
  surf: surface
  tot: total
  ureum: urea
  vit: vitamin
  vol: volume
  wbcs: wbc
  wrfx: reflex

specimen_symbols: {B: blood, Erc: blood, P: plasma, S: serum, fP: fasting plasma, fS: fasting serum, Pt: patient, U: urine}
urine_words: [urine, urinary, ur, urinalysis]
serum_words: [serum, plasma, venous]

# Words that never change which analyte a name means: specimens, methods and sentence glue.
neutral_words: [
  serum, plasma, venous, blood, whole, edta, fluoride, heparin, s, se, sr, ser, plas, bld, p,
  level, test, count, total, value, result, reading, assay, estimation, measurement, concentration, screen,
  screening, quantitative, quant, qn, qualitative, qual, ql, calculated, measured, derived, automated, auto,
  manual, random, spot, fasting, patient, method, by, with, w, in, of, the, and, for, your, is, was, were, are, at,
  hplc, clia, cmia, eclia, eia, elisa, ia, ise, ifcc, ngsp, dcct, idms, enzymatic, jaffe, hexokinase, kinetic,
  photometry, colorimetric, immunoassay, immunoturbidimetry, turbidimetry, impedance, microscopy, dipstick,
  friedewald, martin, hopkins, sampson, westergren, ckd, epi, mdrd, formula, equation, standardised, si, percent,
  observation, basal, using, oral, sitting, seated, resting, new, marker, tumour, virus,
  male, males, female, females, abbreviated, modified, or, interp, naf, cia, chemiluminescence, nephelometry,
  spectrophotometry, wintrobe, uricase, urease, gldh, arsenazo, ferrozine, ferene, diazo, biuret, molybdate, pnpp,
  gpo, chod, god, pod, uv]

# Words that make a name mean a different test, unless one of the biomarker's own aliases has them.
modifier_words: [
  free, bound, bioavailable, active, direct, indirect, conjugated, unconjugated, ionised, ionic, corrected,
  adjusted, non, ratio, index, score, risk, category, stage, clearance, excretion, uptake, binding, saturation,
  reverse, antibody, anti, receptor, igm, igg, iga, ige, dna, rna, pcr, load, isoenzyme, mb, fraction, particle,
  size, pattern, small, medium, large, dense, oxidised, remnant, atypical, reactive, immature, band, variant,
  foetal, electrophoresis, morphology, clumps, rbc, red, erythrocyte, saliva, salivary, csf, fluid, stool,
  faecal, faeces, semen, hair, sweat, arterial, hour, min, post, tolerance, dihydroxy, ideal, target, goal,
  previous, desirable, optimal, loss, gain, change, control, vision, pressure, mass, function, resistance, sensitivity,
  pancreatic, bone, feet, inches, tablet, capsule, supplement, intake, profile, panel, studies,
  pre, macro, monomeric, peak, maximum, predicted, recovery, birth, dht, idl, nk, cd, intracellular,
  dialysate, drain, pleural, peritoneal, ascitic, synovial, cord, delta, oh, hydroxy, sd, bf, gamma,
  neonatal, haemolysate, holotranscobalamin]

# Names of tests outside the catalogue whose words are all neutral or in a biomarker's aliases.
other_test_names: [LDL-P, HDL-P, VLDL-P, Lp(a)-P, eGFR African, eGFR if African, GFR African, eGFR Afr, eGFR Black,
  "D 1,25", Testosterone Bio]

# Tests outside the catalogue whose names resemble an alias, and must not be corrected to it after OCR.
other_test_words: [haptoglobin, myoglobin, cortisone, oestriol, estriol, oestrone, estrone, proinsulin, procalcitonin,
  microglobulin, macrocytes, microcytes, myelocytes, manganese, cadmium, nitrate, idl]

# Names of two biomarkers that are printed as one pair, such as 120/80.
pairs:
  - codes: [systolic_blood_pressure, diastolic_blood_pressure]
    aliases: [Blood pressure, BP, B.P., Systolic/Diastolic, Blood pressure (systolic/diastolic), BP (sys/dia), NIBP]
