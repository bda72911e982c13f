import TemplateEditor from "./editor";
import Templates from "./list";
import TemplateOrder from "./order";
import TemplateRow from "./row";
import Starters from "./starters";

export default {
  Templates,
  Starters,
  TemplateEditor,
  TemplateRow,
  TemplateOrder,
};
