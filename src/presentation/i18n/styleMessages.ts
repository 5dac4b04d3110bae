export const styleMessages = {
  label: 'Style',
  placeholder: 'Choose a style',
  undecided: 'Not sure yet',
};

export const TATTOO_STYLES = [
  { name: 'Fine line', explanation: 'Thin, delicate lines, little shading' },
  { name: 'Minimalist', explanation: 'A few simple strokes, mostly skin' },
  { name: 'Traditional', explanation: 'Bold outlines, a few solid colours' },
  {
    name: 'Neo-traditional',
    explanation: 'Bold lines, rich colour and detail',
  },
  { name: 'Blackwork', explanation: 'Solid black shapes and patterns' },
  { name: 'Black and grey', explanation: 'Soft shading in diluted black ink' },
  { name: 'Dotwork', explanation: 'Shading built from tiny dots' },
  { name: 'Geometric', explanation: 'Precise shapes and symmetry' },
  { name: 'Ornamental', explanation: 'Patterns like lace or jewellery' },
  { name: 'Realism', explanation: 'As lifelike as a photograph' },
  { name: 'Illustrative', explanation: 'Like a pen drawing or an etching' },
  { name: 'Japanese', explanation: 'Large motifs with wind and waves' },
  { name: 'Watercolour', explanation: 'Soft washes and splashes of colour' },
  { name: 'Lettering', explanation: 'Words or dates in script or type' },
  { name: 'Tribal', explanation: 'Black patterns with cultural roots' },
  { name: 'New school', explanation: 'Cartoon shapes in vivid colour' },
  { name: 'Anime', explanation: 'Characters drawn as in manga' },
  { name: 'Abstract', explanation: 'Free shapes that follow the body' },
];
