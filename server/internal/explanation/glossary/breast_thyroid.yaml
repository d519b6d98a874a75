# The breast and thyroid.
findings:
  - names: [dense breasts, dense breast tissue, heterogeneously dense, extremely dense]
    definition: Breasts with more gland and supporting tissue than fat. This is common, and it makes a mammogram harder to read.
    source: radiology_bi_rads
  - names: [microcalcification, micro-calcification]
    definition: A tiny speck of calcium in tissue. Doctors look at the shape of the specks and how they are grouped.
    source: radiology_bi_rads
  - names: [fibroadenoma]
    definition: A smooth, firm breast lump of gland and supporting tissue. It is not cancer.
    source: radiology_benign
  - names: [architectural distortion]
    definition: A place where the usual pattern of breast tissue looks pulled out of line. Past surgery is one explanation, and extra views are usual.
    source: radiology_bi_rads
  - names: [focal asymmetry, asymmetric density]
    definition: An area that looks denser in one breast than in the same part of the other. It is often overlapping tissue.
    source: radiology_bi_rads
  - names: [duct ectasia, ductal ectasia]
    definition: Milk ducts that have widened, a common change around menopause.
    source: radiology_mammography
  - names: [goitre, goiter]
    definition: A thyroid gland that is larger than usual.
    source: radiology_ultrasound
  - names: [thyroid nodule]
    definition: A lump in the thyroid gland in the neck. They are very common, and their look on ultrasound guides any follow-up.
    source: radiology_nodule
  - names: [colloid cyst, colloid nodule]
    definition: A pocket of jelly-like material. In the thyroid, that is the material in which the gland stores its hormone.
    source: radiology_cyst
concepts:
  - names: [BI-RADS, BIRADS]
    definition: The standard scale for breast imaging. 0 means that more images are needed, 1 nothing found, 2 a benign finding, 3 an earlier recheck, and 4 or 5 that a tissue sample is advised. 6 is used after a diagnosis.
    source: radiology_bi_rads
  - names: [TI-RADS, TIRADS]
    definition: A scale from 1 to 5 for how a thyroid nodule looks on ultrasound. Together with size, it guides whether to recheck or sample it.
    source: radiology_ultrasound
  - names: [fibroglandular tissue, fibroglandular]
    definition: The milk glands and supporting tissue of the breast, which look white on a mammogram.
    source: radiology_mammography
  - names: [axilla, axillae, axillary]
    definition: The armpit, where a group of lymph glands sits.
    source: radiology_mammography
  - names: [biopsy, biopsies]
    definition: Taking a small sample of tissue to examine under a microscope.
    source: radiology_report
  - names: [fine-needle aspiration, FNA, FNAC]
    definition: Drawing a few cells from a lump through a thin needle, often guided by ultrasound.
    source: radiology_ultrasound
