- code: immature_granulocytes_percent
  name: Immature granulocytes (%)
  sentence_name: immature granulocyte percentage
  specimen: blood
  loinc: 71695-1
  aliases: [Immature granulocytes (%), Immature Granulocytes, Immature Granulocyte, Immature Grans, Imm Gran, IG,
    Immature Granulocytes Percent, Immature Granulocytes Percentage, Immature Granulocytes Relative,
    Relative Immature Granulocytes, Immature Granulocytes Count, Immature Granulocyte Percent,
    Immature Granulocyte Percentage, Immature Granulocyte Relative, Relative Immature Granulocyte,
    Immature Granulocyte Count]
  canonical_unit: "%"
  direction: range
  benign_flags: [low]
  default_range: {low: 0, high: 1}
  plausible_range: {low: 0, high: 60}
  source:
    title: Blood Differential
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/blood-differential/
  explanation:
    measures: The immature granulocyte percentage is the share of your white cells that left the bone marrow before they were fully grown.
    high: A high immature granulocyte percentage usually means the marrow is responding to an infection or inflammation.
    low: An immature granulocyte percentage near zero is what labs expect to see.
    influences: Pregnancy and steroid medicines can raise the immature granulocyte percentage.

- code: immature_granulocytes_absolute
  name: Immature granulocytes (absolute)
  sentence_name: immature granulocyte count
  specimen: blood
  loinc: 53115-2
  aliases: [Immature granulocytes (absolute), Immature Granulocytes, Absolute Immature Granulocytes,
    Immature Granulocytes Absolute, Abs Immature Granulocytes, Immature Granulocytes Abs, Immature Granulocyte,
    Absolute Immature Granulocyte, Immature Granulocyte Absolute, Abs Immature Granulocyte,
    Immature Granulocyte Abs, Immature Grans, Absolute Immature Grans, Immature Grans Absolute, Abs Immature Grans,
    Immature Grans Abs, Imm Gran, Absolute Imm Gran, Imm Gran Absolute, Abs Imm Gran, Imm Gran Abs, IG, Absolute IG,
    IG Absolute, Abs IG, IG Abs, Immature Granulocytes Count, Absolute Immature Granulocytes Count,
    Abs Immature Granulocytes Count, Immature Granulocytes Absolute Count, Immature Granulocyte Count,
    Absolute Immature Granulocyte Count, Abs Immature Granulocyte Count, Immature Granulocyte Absolute Count]
  canonical_unit: 10^9/L
  other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
  direction: range
  benign_flags: [low]
  default_range: {low: 0, high: 0.1}
  plausible_range: {low: 0, high: 60}
  source:
    title: Blood Differential
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/blood-differential/
  explanation:
    measures: The immature granulocyte count is the number of young white cells that have entered the blood early.
    high: A high immature granulocyte count can relate to infection, inflammation or recovery from surgery.
    low: An immature granulocyte count of zero is usual, because these cells normally stay in the bone marrow.
    influences: Medicines that stimulate the bone marrow, and late pregnancy, can lift the immature granulocyte count.

- code: nucleated_red_cells_percent
  name: Nucleated red cells (%)
  sentence_name: nucleated red cell percentage
  specimen: blood
  loinc: 58413-6
  aliases: [Nucleated red cells (%), Nucleated RBC, NRBC, NRBCs, Nucleated RBCs, Nucleated Red Cells,
    Nucleated Red Blood Cells, Nucleated RBC Percent, Nucleated RBC Percentage, Nucleated RBC Relative,
    Relative Nucleated RBC, Nucleated RBC Count, NRBC Percent, NRBC Percentage, NRBC Relative, Relative NRBC,
    NRBC Count]
  canonical_unit: "%"
  other_units: [{unit: /100 WBC, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 0.2}
  plausible_range: {low: 0, high: 500}
  explanation:
    measures: The nucleated red cell percentage is the number of very young red cells seen for every 100 white cells.
    high: A raised nucleated red cell percentage can mean the bone marrow is working hard, as after blood loss or with thalassaemia.
    low: A nucleated red cell percentage of zero is the usual result in adults.
    influences: The nucleated red cell percentage can be above zero in newborns, in pregnancy and after removal of the spleen.

- code: nucleated_red_cells_absolute
  name: Nucleated red cells (absolute)
  sentence_name: nucleated red cell count
  specimen: blood
  loinc: 771-6
  aliases: [Nucleated red cells (absolute), Nucleated RBC, Absolute Nucleated RBC, Nucleated RBC Absolute,
    Abs Nucleated RBC, Nucleated RBC Abs, NRBC, Absolute NRBC, NRBC Absolute, Abs NRBC, NRBC Abs, NRBCs,
    Absolute NRBCs, NRBCs Absolute, Abs NRBCs, NRBCs Abs, Nucleated RBCs, Absolute Nucleated RBCs,
    Nucleated RBCs Absolute, Abs Nucleated RBCs, Nucleated RBCs Abs, Nucleated Red Cells,
    Absolute Nucleated Red Cells, Nucleated Red Cells Absolute, Abs Nucleated Red Cells, Nucleated Red Cells Abs,
    Nucleated Red Blood Cells, Absolute Nucleated Red Blood Cells, Nucleated Red Blood Cells Absolute,
    Abs Nucleated Red Blood Cells, Nucleated Red Blood Cells Abs, Nucleated RBC Count, Absolute Nucleated RBC Count,
    Abs Nucleated RBC Count, Nucleated RBC Absolute Count, NRBC Count, Absolute NRBC Count, Abs NRBC Count,
    NRBC Absolute Count]
  canonical_unit: 10^9/L
  other_units: [{unit: 10^3/uL, factor: 1}, {unit: /uL, factor: 0.001}, {unit: G/L, factor: 1}]
  direction: lower_better
  benign_flags: [low]
  default_range: {low: 0, high: 0.01}
  plausible_range: {low: 0, high: 100}
  explanation:
    measures: The nucleated red cell count is the number of red cells released before they had finished maturing.
    high: A raised nucleated red cell count can relate to marked anaemia, low oxygen or strain on the bone marrow, and is worth showing to a doctor.
    low: Healthy adults usually have no nucleated red cells in their blood.
    influences: Analysers sometimes mistake other particles for nucleated red cells, so labs may confirm the count under a microscope.

- code: reticulocytes_percent
  name: Reticulocytes (%)
  sentence_name: reticulocyte percentage
  specimen: blood
  loinc: 4679-7
  aliases: [Reticulocytes (%), Reticulocytes, Reticulocyte, Retic, Retics, Reticulocytes Percent,
    Reticulocytes Percentage, Reticulocytes Relative, Relative Reticulocytes, Reticulocytes Count,
    Reticulocyte Percent, Reticulocyte Percentage, Reticulocyte Relative, Relative Reticulocyte, Reticulocyte Count,
    Retic Count]
  canonical_unit: "%"
  direction: range
  default_range: {low: 0.5, high: 2.5}
  plausible_range: {low: 0, high: 60}
  source:
    title: Reticulocyte Count
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/reticulocyte-count/
  explanation:
    measures: The reticulocyte percentage is the share of your red cells that were made in the last day or two.
    high: A high reticulocyte percentage shows the body replacing red cells faster, as after bleeding or when red cells break down early.
    low: A low reticulocyte percentage means red cells are being made slowly, as when iron or B vitamins are in short supply.
    influences: The reticulocyte percentage looks higher than it really is when the total number of red cells is low.

- code: reticulocytes_absolute
  name: Reticulocytes (absolute)
  sentence_name: reticulocyte count
  specimen: blood
  loinc: 14196-0
  aliases: [Reticulocytes (absolute), Reticulocytes, Absolute Reticulocytes, Reticulocytes Absolute,
    Abs Reticulocytes, Reticulocytes Abs, Reticulocyte, Absolute Reticulocyte, Reticulocyte Absolute,
    Abs Reticulocyte, Reticulocyte Abs, Retic, Absolute Retic, Retic Absolute, Abs Retic, Retic Abs, Retics,
    Absolute Retics, Retics Absolute, Abs Retics, Retics Abs, Reticulocytes Count, Absolute Reticulocytes Count,
    Abs Reticulocytes Count, Reticulocytes Absolute Count, Reticulocyte Count, Absolute Reticulocyte Count,
    Abs Reticulocyte Count, Reticulocyte Absolute Count, Retic Count]
  canonical_unit: 10^9/L
  other_units:
    - {unit: 10^3/uL, factor: 1}
    - {unit: /uL, factor: 0.001}
    - {unit: 10^6/uL, factor: 1000}
    - {unit: 10^12/L, factor: 1000}
    - {unit: G/L, factor: 1}
  direction: range
  default_range: {low: 25, high: 120}
  plausible_range: {low: 0, high: 1500}
  source:
    title: Reticulocyte Count
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/reticulocyte-count/
  explanation:
    measures: The reticulocyte count is the number of newly made red cells, which shows how active your bone marrow is.
    high: A high reticulocyte count can relate to recent blood loss or to a good response to treatment for anaemia.
    low: A low reticulocyte count can relate to missing nutrients, a kidney condition or a less active bone marrow.
    influences: Donating blood or a stay at altitude can raise the reticulocyte count for a few weeks.
