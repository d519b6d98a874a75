# The bones, joints and spine.
findings:
  - names: [fracture]
    definition: A break or crack in a bone.
    source: radiology_xray
  - names: [dislocation]
    definition: A bone that has moved out of its place in a joint.
    source: radiology_xray
  - names: [osteopenia, osteopaenia, osteopenic, low bone mass]
    definition: Bone density somewhat below that of a young adult, with a T-score between -1 and -2.5.
    source: radiology_bone_density
  - names: [osteoporosis, osteoporotic]
    definition: Bone density well below that of a young adult, with a T-score of -2.5 or lower. Such bones break more easily.
    source: radiology_bone_density
  - names: [degenerative change, degenerative, degeneration]
    definition: Wear in the joints or spine that comes with age. It is seen in many people who have no pain.
    source: radiology_xray
  - names: [osteoarthritis, osteoarthritic]
    definition: Gradual thinning of the smooth cartilage that cushions a joint.
    source: radiology_xray
  - names: [osteophyte, bone spur, osteophytic]
    definition: A small ridge of extra bone at the edge of a joint.
    source: radiology_xray
  - names: [joint space narrowing]
    definition: A smaller gap between two bones on an X-ray, which suggests thinner cartilage.
    source: radiology_xray
  - names: [spondylosis, spondylotic]
    definition: Age-related wear of the bones and discs of the spine.
    source: radiology_xray
  - names: [spondylolisthesis, anterolisthesis, retrolisthesis]
    definition: One bone of the spine sits a little forward or back from the one below it.
    source: radiology_xray
  - names: [scoliosis]
    definition: A sideways curve of the spine.
    source: radiology_xray
  - names: [disc bulge, bulging disc, disc bulging]
    definition: A cushion between two bones of the spine extends a little past its usual edge. Many people have one without symptoms.
    source: radiology_report
  - names: [disc herniation, herniated disc, disc protrusion, disc prolapse, slipped disc]
    definition: Part of the soft centre of a spinal disc has pushed outwards, where it may touch a nerve.
    source: radiology_report
  - names: [disc desiccation]
    definition: A spinal disc that has lost some of its water, a usual part of ageing.
    source: radiology_report
  - names: [sclerotic, subchondral sclerosis]
    definition: Hardened. In bone, an area that is denser and looks whiter on an X-ray.
    source: radiology_xray
  - names: [tendinosis, tendinopathy]
    definition: Wear in a tendon, the cord that joins a muscle to a bone, usually from repeated strain.
    source: radiology_ultrasound
concepts:
  - names: [bone mineral density, BMD, bone density, bone mass]
    definition: How much calcium and other mineral a section of bone holds, which is one measure of its strength.
    source: radiology_bone_density
  - names: [T-score]
    definition: Your bone density compared with that of a healthy young adult. A score of -1 or above is in the usual range.
    source: radiology_bone_density
  - names: [Z-score]
    definition: Your bone density compared with that of people of your own age and sex.
    source: radiology_bone_density
  - names: [femoral neck]
    definition: The narrow part of the thigh bone just below the hip joint.
    source: radiology_bone_density
  - names: [lumbar spine, lumbar]
    definition: The five bones of the lower back, numbered L1 to L5.
    source: radiology_xray
  - names: [cervical spine]
    definition: The seven bones of the neck, numbered C1 to C7.
    source: radiology_xray
  - names: [lordosis]
    definition: The natural inward curve of the neck and lower back.
    source: radiology_xray
