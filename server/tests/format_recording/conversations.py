PATH = "/students/{mina}/conversations/{mother}"


def exchange_messages(scenario):
    """Leave a quoting, a read, a removed, an unread and a dismissed message."""
    feedback = scenario.send_request("mother", "GET /students/{mina}/feedback")["results"][0]
    route = f"POST {PATH}/messages"
    scenario.create_record(
        "question", "mother", route, text="Can we practise?", quoted_feedback_id=feedback["id"]
    )
    scenario.send_request("teacher", f"POST {PATH}/read", last_number=1)
    scenario.create_record("removed_message", "teacher", route, text="Wrong family")
    scenario.send_request("teacher", "DELETE /messages/{removed_message}")
    scenario.create_record("answer", "teacher", route, text="Draw shapes.")

    father_path = "/students/{mina}/conversations/{father}"
    scenario.create_record("thanks", "father", f"POST {father_path}/messages", text="Thank you!")
    scenario.send_request("admin", f"PUT {father_path}/dismissal", last_number=1)

    scenario.add_case("conversation", "mother", PATH)
    scenario.add_case("messages_tab", "mother", "/students/{mina}/messages-tab")
    scenario.add_case("conversations_of_teacher", "teacher", "/parent-requests")
