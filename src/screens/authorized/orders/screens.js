import AnswerDisputeScreen from './AnswerDisputeScreen';
import OrderDetailScreen from './OrderDetailScreen';
import ReportProblemScreen from './ReportProblemScreen';

export default {
  OrderDetail: OrderDetailScreen,
  ReportProblem: ReportProblemScreen,
  AnswerDispute: AnswerDisputeScreen,
};
